import { selectEntitlementCache } from '../database/entitlementCache';
import { openDatabase } from '../database/openDatabase';
import { abandonInterruptedSession } from './sessions';
import { loadTrainingData } from './trainingData';

/** Opens the database and loads what the first screen needs, with the `context` for services. */
export async function startApp(adapters) {
  const database = await openDatabase(adapters.sqlite);
  const context = { ...adapters, database };
  try {
    await abandonInterruptedSession(context);
    const entitlementCache = await database.read(selectEntitlementCache);
    return { context, entitlementCache, trainingData: await loadTrainingData(context) };
  } catch (error) {
    await database.close();
    throw error;
  }
}
