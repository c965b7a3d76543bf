import { launchApp, pressButton } from './renderApp';
import { createTestContext } from './testContext';

/** Launches the app on `scenario` and what `storeRecords(context)` adds, then presses a tile. */
export async function openScreenFromToday(tileName, { scenario, storeRecords }) {
  const context = await createTestContext({ scenario });
  await storeRecords?.(context);
  await launchApp(context);
  await pressButton(tileName);
  return context;
}
