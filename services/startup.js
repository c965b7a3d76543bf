import { selectEntitlementCache } from '../database/entitlementCache';
import { NewerSchemaError } from '../database/migrate';
import { openDatabase } from '../database/openDatabase';
import { cleanUpDeletedData } from './dataDeletion';
import { abandonInterruptedSession } from './sessions';
import { loadTrainingData } from './trainingData';

/** Ends a session that a kill or a render error left running. A full disk must not block reading. */
export async function recoverInterruptedSession(context) {
  try {
    await abandonInterruptedSession(context);
  } catch (error) {
    console.warn('abandonInterruptedSession failed; the next launch or session repeats it', error);
  }
}

/** Opens the database and loads what the first screen needs, with the `context` for services. */
export async function startApp(adapters) {
  const database = await openDatabase(adapters.sqlite);
  const context = { ...adapters, database };
  try {
    await recoverInterruptedSession(context);
    const entitlementCache = await database.read(selectEntitlementCache);
    const trainingData = await loadTrainingData(context);
    // Completes a `deleteAllData` whose clean-up failed or was interrupted by a kill.
    if (trainingData.profile === null) await cleanUpDeletedData(context);
    return { context, entitlementCache, trainingData };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Returns 'newerVersion' or 'unreadable' for a rejection of `startApp`. */
export function classifyStartupError(error) {
  return error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable';
}

/** Deletes the file after `startApp` rejected. The next start removes reminders and cached files. */
export function deleteUnreadableDatabase({ sqlite }) {
  return sqlite.deleteDatabase();
}
