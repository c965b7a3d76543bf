import { selectProfile } from '../../database/profile';
import { saveProfile } from '../../services/profile';
import { launchApp, pressButton } from './renderApp';
import { createTestContext } from './testContext';

/** Opens Settings. `profile` overrides stored fields; other options go to `createTestContext`. */
export async function renderSettings({ profile = {}, ...options } = {}) {
  const context = await createTestContext(options);
  await saveProfile(context, profile);
  await launchApp(context);
  await pressButton('Settings');
  return context;
}

export function readProfile(context) {
  return context.database.read(selectProfile);
}
