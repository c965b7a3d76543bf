// The file handling of expo-sqlite's native module, which is the same in its Swift and Kotlin
// sources. It runs no SQL: every statement fails as it does on a corrupt file.

import { installNativeModule } from './installNativeModule';

/** The number of open connections to each database file that exists. */
export const connectionCountsByPath = new Map();

beforeEach(() => connectionCountsByPath.clear());

function changeConnectionCount(path, difference) {
  connectionCountsByPath.set(path, (connectionCountsByPath.get(path) ?? 0) + difference);
}

// sqlite3_open creates the file and does not read it, so it succeeds on a corrupt one.
function createNativeDatabase(path) {
  changeConnectionCount(path, 1);
  return {
    initAsync: () => Promise.resolve(),
    closeAsync: async () => changeConnectionCount(path, -1),
    execAsync: () => Promise.reject(new Error('Error code 26: file is not a database')),
  };
}

installNativeModule('ExpoSQLite', {
  NativeDatabase: createNativeDatabase,
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: () => Promise.resolve(),
  async deleteDatabaseAsync(path) {
    if (connectionCountsByPath.get(path) > 0) {
      throw new Error(`Unable to delete database ${path} that is currently open`);
    }
    if (!connectionCountsByPath.delete(path)) throw new Error(`Database ${path} not found`);
  },
});
