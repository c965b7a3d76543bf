import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'twenty-mil.db';

// When Android recreates the activity, App mounts again and opens a second connection. Both share
// one native object, which is destroyed as soon as either is garbage collected.
const retainedConnections = [];

export const sqlite = {
  async openConnection() {
    const connection = await openDatabaseAsync(DATABASE_NAME);
    retainedConnections.push(connection);
    return connection;
  },
  /**
   * Rejects while a connection is open. expo-sqlite deletes only the main file; SQLite deletes the
   * orphaned WAL when it next opens the empty database.
   */
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
