import { connectionCountsByPath } from './nativeModules/expoSqlite';
import { sqlite } from '../../adapters/sqlite';
import { openDatabase } from '../../database/openDatabase';
import { createTestSqlite } from '../helpers/testSqlite';

// In development, expo-sqlite connects each database to the dev tools over a WebSocket.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

test('opens twenty-mil.db in the default database directory', async () => {
  await sqlite.openConnection();

  expect([...connectionCountsByPath.keys()]).toEqual(['/documents/SQLite/twenty-mil.db']);
});

test('returns a connection with every method of the test stand-in', async () => {
  const testSqlite = await createTestSqlite();
  const methodNames = Object.keys(await testSqlite.openConnection());

  const connection = await sqlite.openConnection();

  expect(methodNames.filter((name) => typeof connection[name] !== 'function')).toEqual([]);
});

test('deletes a corrupt file after openDatabase has rejected', async () => {
  await expect(openDatabase(sqlite)).rejects.toThrow('file is not a database');

  await sqlite.deleteDatabase();

  expect(connectionCountsByPath.size).toBe(0);
});

test('does not delete a database that is open', async () => {
  await sqlite.openConnection();

  await expect(sqlite.deleteDatabase()).rejects.toThrow('currently open');
});
