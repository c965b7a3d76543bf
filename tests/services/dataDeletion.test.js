import { Buffer } from 'node:buffer';
import { logSampleTweak } from '../../dev/scenarios/actions';
import { shareBackup } from '../../services/backup';
import { saveBaselineDraft } from '../../services/baseline';
import { deleteAllData } from '../../services/dataDeletion';
import { saveCheckInReminder } from '../../services/reminders';
import { createBackupText, restoreFile } from '../helpers/backups';
import { listPopulatedTables } from '../helpers/databaseDump';
import { createTestContext, failWrites } from '../helpers/testContext';

const NOTE = 'A private note';

afterEach(() => jest.restoreAllMocks());

function isNoteInFile({ sqlite }) {
  return Buffer.from(sqlite.readFileBytes()).includes(NOTE);
}

async function countWalFrames({ database }) {
  const { log } = await database.read((connection) =>
    connection.getFirstAsync('PRAGMA wal_checkpoint'),
  );
  return log;
}

test('deletes every row of every table', async () => {
  const context = await createTestContext();
  await restoreFile(context, createBackupText());
  await saveBaselineDraft(context, { attempts: [] });

  await deleteAllData(context);

  expect(await listPopulatedTables(context)).toEqual([]);
});

test('leaves no readable note in the database file', async () => {
  const context = await createTestContext();
  await logSampleTweak(context, { note: NOTE });
  expect(isNoteInFile(context)).toBe(true);

  await deleteAllData(context);

  expect(isNoteInFile(context)).toBe(false);
});

test('leaves no frame in the WAL', async () => {
  const context = await createTestContext();
  expect(await countWalFrames(context)).toBeGreaterThan(0);

  await deleteAllData(context);

  expect(await countWalFrames(context)).toBe(0);
});

test('deletes cached files', async () => {
  const context = await createTestContext();
  await shareBackup(context);

  await deleteAllData(context);

  expect(context.files.cachedFileNames.size).toBe(0);
});

test('cancels both reminders', async () => {
  const context = await createTestContext();
  await saveCheckInReminder(context, { reminderTime: '19:00' });
  await context.reminders.scheduleRestEnd(Date.now() + 60_000);

  await deleteAllData(context);

  expect(context.reminders).toMatchObject({ scheduledTimes: [], restEndTimestampMs: null });
});

test('keeps the reminder when the transaction fails', async () => {
  const context = await createTestContext();
  await saveCheckInReminder(context, { reminderTime: '19:00' });
  failWrites(context);

  await Promise.allSettled([deleteAllData(context)]);

  expect(context.reminders.scheduledTimes).toEqual(['19:00']);
});

describe('when VACUUM fails', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
    await logSampleTweak(context, { note: NOTE });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    context.sqlite.failStatements((sql) => sql === 'VACUUM');
  });

  test('resolves with an incomplete clean-up', async () => {
    expect(await deleteAllData(context)).toEqual({ isCleanUpComplete: false });
  });

  test('still empties the WAL', async () => {
    await deleteAllData(context);

    expect(await countWalFrames(context)).toBe(0);
  });

  test('still overwrites the note', async () => {
    await deleteAllData(context);

    expect(isNoteInFile(context)).toBe(false);
  });
});
