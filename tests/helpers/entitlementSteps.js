import { screen } from '@testing-library/react-native';
import { selectEntitlementCache } from '../../database/entitlementCache';
import { cacheEntitlement } from '../../services/entitlement';
import { launchApp, renderApp } from './renderApp';
import { createTestContext } from './testContext';

export const CONNECT_MESSAGE = 'Connect once to verify your subscription.';
export const START_TRIAL_LABEL = 'Start 3-day free trial';

export function readEntitlementCache(context) {
  return context.database.read(selectEntitlementCache);
}

/** `entitlement` holds the settings of the fake store. */
export function renderFreshInstall(entitlement) {
  return renderApp({ scenario: 'fresh-install', entitlement });
}

/** Launches a climber with a plan and an active cache. `cache` overrides fields of that cache. */
export async function renderWithCache({ cache, storeState }) {
  const context = await createTestContext({ entitlement: { state: storeState } });
  await cacheEntitlement(context, { ...(await readEntitlementCache(context)), ...cache });
  await launchApp(context);
  return context;
}

export function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}
