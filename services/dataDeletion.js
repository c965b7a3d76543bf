import { deleteAllRecords } from '../database/allRecords';
import { deleteEntitlementCache } from '../database/entitlementCache';

/**
 * Removes what outlives deleted rows: free pages, the WAL, cached files and reminders. Every step
 * runs even if another fails. Returns whether all succeeded.
 */
export async function cleanUpDeletedData({ database, files, reminders }) {
  const results = await Promise.allSettled([
    database.runMaintenance('VACUUM'),
    // Until this checkpoint, the WAL and the main file both hold pages with the deleted text.
    database.runMaintenance('PRAGMA wal_checkpoint(TRUNCATE)'),
    files.deleteCachedFiles(),
    reminders.cancel(),
    reminders.cancelRestEnd(),
  ]);
  const failures = results.filter(({ status }) => status === 'rejected');
  for (const { reason } of failures) {
    console.warn(
      'a step of cleanUpDeletedData failed; a launch with no profile repeats it',
      reason,
    );
  }
  return failures.length === 0;
}

/** Rejects only if nothing was deleted. Returns `{ isCleanUpComplete }`. */
export async function deleteAllData(context) {
  await context.database.write(async (connection) => {
    await deleteAllRecords(connection);
    await deleteEntitlementCache(connection);
  });
  return { isCleanUpComplete: await cleanUpDeletedData(context) };
}
