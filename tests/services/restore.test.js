import { selectEntitlementCache } from '../../database/entitlementCache';
import { loadBaselineDraft, saveBaselineDraft } from '../../services/baseline';
import { saveCheckInReminder } from '../../services/reminders';
import { pickBackup } from '../../services/restore';
import {
  createBackupText,
  exportBackupText,
  readSampleBackup,
  restoreFile,
} from '../helpers/backups';
import { dumpDatabase } from '../helpers/databaseDump';
import { createTestContext, readRecords } from '../helpers/testContext';

afterEach(() => jest.restoreAllMocks());

function reverseKeys(key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('pickBackup', () => {
  test('returns null when the picker is cancelled', async () => {
    expect(await pickBackup(await createTestContext())).toBeNull();
  });

  test('does not write to the database', async () => {
    const context = await createTestContext();
    const expectedRows = await dumpDatabase(context);
    context.files.setPickedFile(createBackupText());

    await pickBackup(context);

    expect(await dumpDatabase(context)).toEqual(expectedRows);
  });

  test.each([
    ['2027-01-11', 0],
    ['2027-01-10', 2],
    ['2027-01-08', 3],
  ])('counts the stored records after a backup of %s as %i', async (createdOn, expectedCount) => {
    const context = await createTestContext({ scenario: 'done-today' });
    context.files.setPickedFile(JSON.stringify({ ...readSampleBackup(), createdOn }));

    const { newerRecordCount } = await pickBackup(context);

    expect(newerRecordCount).toBe(expectedCount);
  });

  test('refuses a file over 50 MB before it is read', async () => {
    const context = await createTestContext();
    const file = context.files.setPickedFile(createBackupText(), { sizeBytes: 50_000_001 });

    await expect(pickBackup(context)).rejects.toMatchObject({ code: 'tooLarge' });

    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('accepts a file of exactly 50 MB', async () => {
    const context = await createTestContext();
    context.files.setPickedFile(createBackupText(), { sizeBytes: 50_000_000 });

    expect(await pickBackup(context)).toMatchObject({ createdOn: '2027-01-11' });
  });

  test.each([
    ['an accepted', createBackupText()],
    ['a refused', '{}'],
  ])('deletes the cached copy of %s file', async (_, content) => {
    const context = await createTestContext();
    context.files.setPickedFile(content);

    await Promise.allSettled([pickBackup(context)]);

    expect(context.files.cachedFileNames.size).toBe(0);
  });
});

describe('restoreBackup', () => {
  test.each([
    ['re-indented', JSON.stringify(readSampleBackup(), null, '\t')],
    ['with reordered keys', JSON.stringify(readSampleBackup(), reverseKeys)],
    ['with a byte-order mark', `\uFEFF${createBackupText()}`],
    ['with CRLF', `${JSON.stringify(readSampleBackup(), null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['with UTC offsets', createBackupText().replaceAll('T09:00:00.000Z', 'T14:30:00+05:30')],
  ])('restores the same records from a file saved %s', async (_, content) => {
    const context = await createTestContext({
      scenario: 'one-month',
      reminders: { permission: 'granted' },
    });

    await restoreFile(context, content);

    expect(await readRecords(context)).toEqual(readSampleBackup().records);
  });

  test('round-trips ten years of training', async () => {
    const source = await createTestContext({ scenario: 'ten-years' });
    const target = await createTestContext({ scenario: 'subscribed' });

    await restoreFile(target, await exportBackupText(source));

    expect(await dumpDatabase(target)).toEqual(await dumpDatabase(source));
  });

  test('keeps the entitlement cache', async () => {
    const context = await createTestContext();

    await restoreFile(context, createBackupText());

    expect(await context.database.read(selectEntitlementCache)).toMatchObject({ active: true });
  });

  test('ignores an entitlement that was added to the file', async () => {
    const context = await createTestContext({ scenario: 'fresh-install' });
    const content = createBackupText(({ records }) => {
      records.EntitlementCache = [{ id: 1, active: 1, checkedAt: '2027-01-11T09:00:00.000Z' }];
    });

    await restoreFile(context, content);

    expect(await context.database.read(selectEntitlementCache)).toBeNull();
  });

  test('passes no table or column name from the file to SQL', async () => {
    const context = await createTestContext();
    const content = createBackupText(({ records }) => {
      records.unknownTable = [{ id: 1 }];
      records.Session[0].unknownColumn = 1;
      records.Session[0].paramsSnapshot.unknownField = 1;
    });
    context.sqlite.failStatements((sql) => sql.includes('unknown'));

    await restoreFile(context, content);

    expect(JSON.stringify(await dumpDatabase(context))).not.toContain('unknown');
  });

  test('abandons a session that was running when the backup was made', async () => {
    const source = await createTestContext({ scenario: 'interrupted-session' });
    const target = await createTestContext({ scenario: 'subscribed' });

    await restoreFile(target, await exportBackupText(source));

    expect((await readRecords(target)).Session).toMatchObject([{ status: 'abandoned' }]);
  });

  test('discards an unfinished baseline test', async () => {
    const context = await createTestContext();
    await saveBaselineDraft(context, { attempts: [] });

    await restoreFile(context, createBackupText());

    expect(await loadBaselineDraft(context)).toBeNull();
  });
});

describe('a restored reminder', () => {
  test.each([
    ['granted', ['07:30']],
    ['undetermined', []],
    ['denied', []],
  ])('with the permission %s is scheduled at %j', async (permission, expectedTimes) => {
    const context = await createTestContext({ reminders: { permission } });

    await restoreFile(context, createBackupText());

    expect(context.reminders.scheduledTimes).toEqual(expectedTimes);
  });

  test('never prompts for permission', async () => {
    const context = await createTestContext();

    await restoreFile(context, createBackupText());

    expect(context.reminders.permissionRequestCount).toBe(0);
  });

  test('that is off cancels the reminder on the phone', async () => {
    const context = await createTestContext();
    const content = await exportBackupText(context);
    await saveCheckInReminder(context, { reminderTime: '19:00' });

    await restoreFile(context, content);

    expect(context.reminders.scheduledTimes).toEqual([]);
  });

  test('that cannot be scheduled does not fail the restore', async () => {
    const context = await createTestContext();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(context.reminders, 'schedule').mockRejectedValue(new Error('simulated failure'));

    await expect(restoreFile(context, createBackupText())).resolves.toBeDefined();
  });
});
