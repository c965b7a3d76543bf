// The fixtures are files as version 1 wrote them. Never regenerate them after its release.

import { selectEntitlementCache } from '../../database/entitlementCache';
import { runSession } from '../../dev/scenarios/actions';
import { startApp } from '../../services/startup';
import { readFixture, readSampleBackup, restoreFile } from '../helpers/backups';
import { createTestContext, readProtocolState, readRecords } from '../helpers/testContext';
import { createTestSqlite } from '../helpers/testSqlite';

async function startAppWithFixture() {
  const adapters = await createTestContext({ scenario: 'fresh-install' });
  const sqlite = await createTestSqlite(readFixture('version-1.db'));
  const { context } = await startApp({ ...adapters, sqlite });
  return context;
}

function readSchema({ database }) {
  const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  return database.read((connection) => connection.getAllAsync(sql));
}

test('the version 1 database opens with all its records', async () => {
  const context = await startAppWithFixture();

  expect(await readRecords(context)).toMatchObject(readSampleBackup().records);
});

test('the version 1 database keeps its entitlement cache', async () => {
  const { database } = await startAppWithFixture();

  expect(await database.read(selectEntitlementCache)).toEqual({
    active: true,
    productId: 'twentymil_yearly',
    expiresAt: '2027-12-01T09:00:00.000Z',
    checkedAt: '2027-01-11T09:00:00.000Z',
  });
});

test('the version 1 database migrates to the schema of a new database', async () => {
  const expectedSchema = await readSchema(await createTestContext());

  const context = await startAppWithFixture();

  expect(await readSchema(context)).toEqual(expectedSchema);
});

test('the version 1 database accepts a new session', async () => {
  const context = await startAppWithFixture();

  await runSession(context, { protocolId: 'max', rpe: 5 });

  expect(await readProtocolState(context, 'max')).toMatchObject({ loadKg: 51 });
});

test('the version 1 backup restores with all its records', async () => {
  const context = await createTestContext({ reminders: { permission: 'granted' } });

  await restoreFile(context, readFixture('version-1.json'));

  expect(await readRecords(context)).toMatchObject(readSampleBackup().records);
});
