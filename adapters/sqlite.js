import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'twenty-mil.db';

export const sqlite = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
  /**
   * Rejects while a connection is open. expo-sqlite deletes only the main file; SQLite deletes the
   * orphaned WAL when it next opens the empty database.
   */
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
