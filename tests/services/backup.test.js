import { loadRecordCounts, shareBackup } from '../../services/backup';
import { exportBackupText } from '../helpers/backups';
import { dumpDatabase } from '../helpers/databaseDump';
import { createTestContext } from '../helpers/testContext';

test('shares one JSON file named by the local date', async () => {
  const context = await createTestContext({ timeZone: 'Pacific/Honolulu' });

  await shareBackup(context);

  expect(context.files.sharedFiles).toMatchObject([
    { fileName: 'twenty-mil-backup-2027-01-10.json', mimeType: 'application/json' },
  ]);
});

test('writes the format, version and creation time', async () => {
  const context = await createTestContext();

  const { records, ...header } = JSON.parse(await exportBackupText(context));

  expect(header).toEqual({
    format: 'twenty-mil-backup',
    version: 1,
    createdAt: '2027-01-11T09:00:00.000Z',
    createdOn: '2027-01-11',
  });
});

test('includes every table but the baseline draft and the entitlement cache', async () => {
  const context = await createTestContext();
  const tableNames = Object.keys(await dumpDatabase(context));

  const { records } = JSON.parse(await exportBackupText(context));

  const omittedTableNames = tableNames.filter((tableName) => !(tableName in records));
  expect(omittedTableNames).toEqual(['BaselineDraft', 'EntitlementCache']);
});

test('counts the records of each table', async () => {
  const context = await createTestContext({ scenario: 'done-today' });

  const counts = await loadRecordCounts(context);

  expect(counts).toMatchObject({ Session: 1, CheckIn: 1, Tweak: 0, BaselineTest: 1 });
});
