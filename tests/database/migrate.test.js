import { migrateDatabase, NewerSchemaError } from '../../database/migrate';
import { openDatabase } from '../../database/openDatabase';
import { createTestSqlite } from '../helpers/testSqlite';

const CREATE_TABLE = 'CREATE TABLE Sample (value INTEGER)';
const INSERT_ROW = 'INSERT INTO Sample VALUES (1)';
const FAIL_AFTER_INSERT = `${INSERT_ROW}; INSERT INTO MissingTable VALUES (1)`;

let sqlite;
let connection;

beforeEach(async () => {
  sqlite = await createTestSqlite();
  connection = await sqlite.openConnection();
});

function readState() {
  return connection.getFirstAsync(
    `SELECT user_version AS version, (SELECT count(*) FROM Sample) AS rowCount
     FROM pragma_user_version`,
  );
}

test('applies all migrations in order to a new database', async () => {
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);

  expect(await readState()).toEqual({ version: 2, rowCount: 1 });
});

test('applies only the pending migrations', async () => {
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);

  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW, INSERT_ROW]);

  expect(await readState()).toEqual({ version: 3, rowCount: 2 });
});

test('rolls back a failed migration and keeps the earlier ones', async () => {
  const migration = migrateDatabase(connection, [CREATE_TABLE, FAIL_AFTER_INSERT]);

  await expect(migration).rejects.toThrow('no such table: MissingTable');

  expect(await readState()).toEqual({ version: 1, rowCount: 0 });
});

test('rolls back user_version when the commit fails', async () => {
  await migrateDatabase(connection, [CREATE_TABLE]);
  sqlite.failStatements((sql) => sql === 'COMMIT');

  await Promise.allSettled([migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW])]);

  expect(await readState()).toEqual({ version: 1, rowCount: 0 });
});

test('refuses a database from a newer version without changing a byte', async () => {
  await connection.execAsync(`${CREATE_TABLE}; PRAGMA user_version = 999`);
  const expectedBytes = sqlite.readFileBytes();

  await expect(openDatabase(sqlite)).rejects.toThrow(NewerSchemaError);

  expect(sqlite.readFileBytes()).toEqual(expectedBytes);
});

test.each([
  ['foreign_keys', 1],
  ['journal_mode', 'wal'],
  ['locking_mode', 'exclusive'],
  ['secure_delete', 1],
])('opens the database with %s set to %s', async (pragma, expectedValue) => {
  await openDatabase(sqlite);

  expect(await connection.getFirstAsync(`PRAGMA ${pragma}`)).toEqual({ [pragma]: expectedValue });
});
