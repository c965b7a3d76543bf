import { connectionCountsByPath } from './nativeModules/expoSqlite';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { sqlite } from '../../adapters/sqlite';
import { openDatabase } from '../../database/openDatabase';
import { createTestSqlite } from '../helpers/testSqlite';

// In development, expo-sqlite connects each database to the dev tools over a WebSocket.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

async function collectGarbage() {
  // A WeakRef retains its target until the end of the task that created it.
  await setImmediate();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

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

test('keeps an earlier connection from garbage collection after App opens another', async () => {
  const earlierConnection = await sqlite
    .openConnection()
    .then((connection) => new WeakRef(connection));
  await sqlite.openConnection();

  await collectGarbage();

  expect(earlierConnection.deref()).toBeDefined();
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
