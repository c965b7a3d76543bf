import { createAccessQueue } from './accessQueue';
import { migrateDatabase } from './migrate';

/** Opens and migrates the database through the `sqlite` adapter, and returns its access queue. */
export async function openDatabase(sqlite) {
  const connection = await sqlite.openConnection();
  try {
    // Exclusive locking keeps the WAL index in memory, so data stays readable on a full disk.
    await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    await migrateDatabase(connection);
    // `secure_delete` overwrites deleted text, so that a deleted note is not readable in the file.
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createAccessQueue(connection);
}
