import { parse } from 'papaparse';
import { logSampleTweak, runSession, shiftContext } from '../../dev/scenarios/actions';
import { saveCheckIn } from '../../services/checkIns';
import { shareCsv } from '../../services/csvExport';
import { saveProfile } from '../../services/profile';
import { createTestContext } from '../helpers/testContext';

async function exportCsvText(context, tableName) {
  await shareCsv(context, { tableName });
  return context.files.sharedFiles.at(-1).text;
}

async function exportCsvRows(context, tableName) {
  return parse(await exportCsvText(context, tableName), { header: true, newline: '\r\n' }).data;
}

test.each([
  ['Session', 'twenty-mil-sessions-2027-01-11.csv'],
  ['CheckIn', 'twenty-mil-check-ins-2027-01-11.csv'],
  ['Tweak', 'twenty-mil-tweaks-2027-01-11.csv'],
  ['BaselineTest', 'twenty-mil-baseline-tests-2027-01-11.csv'],
])('shares the %s table as %s', async (tableName, fileName) => {
  const context = await createTestContext();

  await shareCsv(context, { tableName });

  expect(context.files.sharedFiles).toMatchObject([{ fileName, mimeType: 'text/csv' }]);
});

test('writes a session with units in the headers', async () => {
  const context = await createTestContext();
  await runSession(context, { protocolId: 'power', rpe: 0, missedHangs: 2, actualLoadKg: 50 });

  expect(await exportCsvRows(context, 'Session')).toEqual([
    {
      Date: '2027-01-11',
      Protocol: 'Power Endurance',
      Status: 'Completed',
      'Edge (mm)': '20',
      'Body weight (kg)': '70',
      'Planned total load (kg)': '50.5',
      'Total load (kg)': '50',
      'Added or assisted load (kg)': '-20',
      'Hang (s)': '7',
      'Rest (s)': '3',
      'Set rest (s)': '180',
      'Reps per set': '6',
      'Sets planned': '3',
      'Sets completed': '3',
      'Hangs missed': '2',
      'Time on edge (s)': '112',
      'Target RPE (0 to 10)': '8',
      'RPE (0 to 10)': '0',
      'Rest was recommended': 'No',
      Note: '',
    },
  ]);
});

test.each([
  ['CheckIn', 'done-today', '2027-01-11,1,4,4,83'],
  ['BaselineTest', 'training-day', '2027-01-09,20,70,84,14,120,14'],
  [
    'Tweak',
    'active-tweak',
    '2027-01-09,,Active,Left,ring finger,A2,6,5,"2027-01-09: 6, 2027-01-10: 5",No,',
  ],
])('writes one row for a %s', async (tableName, scenario, expectedRow) => {
  const context = await createTestContext({ scenario });

  const [, ...rows] = (await exportCsvText(context, tableName)).split('\r\n');

  expect(rows).toEqual([expectedRow]);
});

test('writes weights in pounds for a climber who uses them', async () => {
  const context = await createTestContext({ scenario: 'done-today' });
  await saveProfile(context, { units: 'lb' });

  expect(await exportCsvRows(context, 'Session')).toMatchObject([
    {
      'Body weight (lb)': '154.3',
      'Total load (lb)': '147.7',
      'Added or assisted load (lb)': '-6.6',
    },
  ]);
});

test('leaves the RPE of an unrated session empty', async () => {
  const context = await createTestContext({ scenario: 'rpe-pending' });

  expect(await exportCsvRows(context, 'Session')).toMatchObject([{ 'RPE (0 to 10)': '' }]);
});

test('orders rows by date and not by when they were stored', async () => {
  const context = await createTestContext({ scenario: 'done-today' });
  await saveCheckIn(shiftContext(context, -1), { soreness: 1, sleep: 5, energy: 5 });

  const rows = await exportCsvRows(context, 'CheckIn');

  expect(rows.map((row) => row.Date)).toEqual(['2027-01-10', '2027-01-11']);
});

test('starts with a byte-order mark', async () => {
  const context = await createTestContext();

  expect(await exportCsvText(context, 'BaselineTest')).toMatch(/^\uFEFFDate,/);
});

test('keeps accents, quotes, commas and line breaks in a note', async () => {
  const context = await createTestContext();
  const note = 'Céüse, "sec"\n岩 💪';
  await logSampleTweak(context, { note });

  expect(await exportCsvRows(context, 'Tweak')).toMatchObject([{ Note: note }]);
});

test.each(['=1+1', '+2 kg', '-3', '@gym', '=1+1\nsecond line', '\t=1+1', '\r=1+1', '\n =1+1'])(
  'marks the note %j as text',
  async (note) => {
    const context = await createTestContext();
    await runSession(context, { protocolId: 'max', note });

    expect(await exportCsvRows(context, 'Session')).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('writes an assisted load as an unquoted number', async () => {
  const context = await createTestContext({ scenario: 'done-today' });

  expect(await exportCsvText(context, 'Session')).toContain(',67,-3,');
});
