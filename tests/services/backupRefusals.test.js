import { Buffer } from 'node:buffer';
import { TRAINING_TABLES } from '../../database/allRecords';
import { parseBackup } from '../../services/backupFormat';
import { formatBackupRefusal } from '../../utils/formatBackup';
import { i18n } from '../../utils/i18n';
import { createBackupText, readSampleBackup } from '../helpers/backups';

const BACKUP_BYTES = Buffer.from(createBackupText());

/** Returns the `{ title, message }` that the climber sees, or null for an accepted file. */
function getRefusal(content) {
  try {
    parseBackup(Buffer.from(content));
    return null;
  } catch (error) {
    return formatBackupRefusal(error);
  }
}

function replaceHeader(fields) {
  return JSON.stringify({ ...readSampleBackup(), ...fields });
}

test.each([
  ['an empty file', ' \n', 'This file is empty'],
  ['a CSV file', '\uFEFFDate,Protocol,RPE\r\n2027-01-11,Capacity,6', 'This is a CSV file'],
  ['a CSV file with semicolons', 'Date;Load;RPE\n2027-01-11;67,5;6', 'This is a CSV file'],
  ["another app's JSON", '{"version":1,"workouts":[]}', 'This is not a Twenty Mil backup'],
  ["another app's JSON lines", '{"a":1,"b":2,"c":3}\n{"a":4}', 'This is not a Twenty Mil backup'],
  ['JSON null', 'null', 'This is not a Twenty Mil backup'],
  ['plain text', 'Buy chalk', 'This is not a Twenty Mil backup'],
  ['a JPEG', [0xff, 0xd8, 0xff, 0xe0], 'This file is not readable text'],
  ['a UTF-16 file', Buffer.from('\uFEFF{}', 'utf16le'), 'This file is not readable text'],
  ['a Latin-1 file', Buffer.from(createBackupText(), 'latin1'), 'This file is not readable text'],
  ['a newer format', replaceHeader({ version: 2, records: 0 }), 'This backup needs a newer app'],
])('identifies %s', (_, content, expectedTitle) => {
  expect(getRefusal(content).title).toBe(expectedTitle);
});

test('identifies a backup that is truncated at any byte', () => {
  const lengths = Array.from({ length: BACKUP_BYTES.length - 1 }, (_, index) => index + 1);

  const titles = lengths.map((length) => getRefusal(BACKUP_BYTES.subarray(0, length)).title);

  expect(new Set(titles)).toEqual(new Set(['This file is incomplete']));
});

test.each([
  [createBackupText().replace('}]', '},]'), 'An edit or a faulty copy has broken its structure.'],
  [replaceHeader({ version: 0 }), 'Its version or date is missing or not valid.'],
  [replaceHeader({ createdOn: '11/01/2027' }), 'Its version or date is missing or not valid.'],
  [replaceHeader({ records: null }), 'Its profile records are missing.'],
])('names the structural error of file %#', (content, expectedCause) => {
  expect(getRefusal(content).message).toContain(expectedCause);
});

test.each([
  ['Session', 1, { rpe: 11 }, 'In session 2 (18 Dec 2026), the RPE cannot be 11.'],
  ['Session', 0, { rpe: undefined }, 'In session 1 (14 Dec 2026), the RPE is missing.'],
  ['Session', 0, { localDate: '2027-02-30' }, 'In session 1, the day cannot be “2027-02-30”.'],
  ['Session', 0, { note: 'x'.repeat(2001) }, 'In session 1 (14 Dec 2026), the note is not valid.'],
  ['Session', 0, { date: '9999-12-31T23:00:00-12:00' }, 'cannot be “9999-12-31T23:00:00-12:00”.'],
  ['Session', 0, { completedSets: 6 }, 'the number of sets completed cannot be 6.'],
  ['Session', 1, { id: 1 }, 'the ID is the same as in an earlier session.'],
  ['Profile', 0, { bodyWeightKg: 20 }, 'In profile 1, the body weight in kg cannot be 20.'],
  ['Profile', 0, { edgesMm: [20, 18] }, 'the list of edges is not valid.'],
  ['Tweak', 1, { painLog: [{ date: '2027-01-09', pain: 12 }] }, 'the pain cannot be 12.'],
  ['Tweak', 1, { painLog: [] }, 'In tweak 2 (9 Jan 2027), the pain log is not valid.'],
  ['Tweak', 0, { resolvedOn: null }, 'the resolved date is missing.'],
  ['CheckIn', 1, { date: '2026-12-14' }, 'the date is the same as in an earlier check-in.'],
  ['CheckIn', 2, { id: 2_147_483_647 }, 'the ID cannot be 2147483647.'],
  ['ProtocolState', 0, { stallCount: 2_147_483_647 }, 'without a change cannot be 2147483647.'],
  ['Plan', 1, { baselineId: 99 }, 'In plan 2, the baseline test is not in the file.'],
  ['Plan', 2, { baselineId: null }, 'In plan 3, the baseline test is not in the file.'],
  ['Plan', 1, { active: true }, 'It does not say which plan is the current one.'],
  ['Plan', 2, { active: false }, 'It does not say which plan is the current one.'],
  ['Plan', 0, { id: 9 }, 'It does not say which plan is the current one.'],
  ['ProgressionChange', 6, { sessionId: 99 }, 'change 7, the session is not in the file.'],
  ['ProgressionChange', 6, { protocolId: 'power' }, 'change 7, the session is not in the file.'],
  ['ProgressionChange', 9, { sessionId: 1 }, 'the session is the same as in an earlier'],
  ['ProgressionChange', 10, { tweakId: 99 }, 'change 11, the tweak is not in the file.'],
])(
  'names the record and field of invalid %s %i, case %#',
  (tableName, index, fields, expectedCause) => {
    const content = createBackupText(({ records }) =>
      Object.assign(records[tableName][index], fields),
    );

    expect(getRefusal(content).message).toContain(expectedCause);
  },
);

test.each([
  ['Its check-in records are missing.', (records) => delete records.CheckIn],
  ['The entry for tweak 3 cannot be read.', ({ Tweak }) => Tweak.push(null)],
  ['It has no profile, or more than one.', ({ Profile }) => Profile.pop()],
  ['It does not say which plan is the current one.', ({ Plan }) => Plan.splice(0)],
  ['One of the three protocols is missing.', ({ ProtocolState }) => ProtocolState.pop()],
  [
    'In protocol 3, the protocol name is the same as in an earlier protocol.',
    ({ ProtocolState }) => ProtocolState.splice(2, 1, ProtocolState[0]),
  ],
  [
    'In moved session 2, the new date is the same as in an earlier moved session.',
    ({ SessionMove }) => SessionMove.push({ ...SessionMove[0], fromDate: '2027-01-15' }),
  ],
  [
    'It has more than one session still running.',
    ({ Session }) =>
      Session.forEach((session) => Object.assign(session, { status: 'in_progress' })),
  ],
])('explains inconsistent tables with "%s"', (expectedCause, modifyRecords) => {
  const content = createBackupText(({ records }) => modifyRecords(records));

  expect(getRefusal(content).message).toContain(expectedCause);
});

test('has a name for every table and field', () => {
  const keys = TRAINING_TABLES.flatMap(({ name, columns }) => [
    `restoreBackup.recordType.${name}`,
    ...columns.map((column) => `restoreBackup.field.${column}`),
  ]);

  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});
