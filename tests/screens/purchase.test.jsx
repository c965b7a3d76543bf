import { screen } from '@testing-library/react-native';
import {
  expectHeading,
  readEntitlementCache,
  renderFreshInstall,
  START_TRIAL_LABEL,
} from '../helpers/entitlementSteps';
import {
  advanceTime,
  doublePressButton,
  emitLifecycleEvent,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { failWrites } from '../helpers/testContext';

const INACTIVE_ENTITLEMENT = { active: false, productId: null, expiresAt: null };

afterEach(() => jest.restoreAllMocks());

describe('purchase', () => {
  test('buys the selected plan', async () => {
    const { entitlements } = await renderFreshInstall();
    await pressControl('radio', /^Monthly/);

    await pressButton('Subscribe');

    expect(entitlements.purchasedProductIds).toEqual(['twentymil_monthly']);
  });

  test('buys once on a double tap', async () => {
    const { entitlements } = await renderFreshInstall();

    await doublePressButton(START_TRIAL_LABEL);

    expect(entitlements.purchasedProductIds).toEqual(['twentymil_yearly']);
  });

  test('opens Today when a baseline exists', async () => {
    await renderApp({ entitlement: { state: 'expired' } });

    await pressButton('Subscribe');

    expectHeading('Today');
  });

  test('shows a busy button while the payment sheet is open', async () => {
    await renderFreshInstall({ delayMs: 5_000 });

    await pressButton(START_TRIAL_LABEL);

    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeBusy();
  });

  test('has no timeout', async () => {
    await renderFreshInstall({ delayMs: 120_000 });
    await pressButton(START_TRIAL_LABEL);

    await advanceTime(120_000);

    expectHeading('About you');
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'That did not go through'],
    ['pending', 'Payment needs approval'],
    ['unreachable', 'Could not reach the store'],
  ])('stays on the Paywall and explains a %s result', async (rejectionCode, expectedText) => {
    await renderFreshInstall({ rejectionCode });

    await pressButton(START_TRIAL_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(['cancelled', 'refused', 'pending'])(
    'writes nothing when %s',
    async (rejectionCode) => {
      const context = await renderFreshInstall({ rejectionCode });
      const previousCache = await readEntitlementCache(context);
      await advanceTime(1_000);

      await pressButton(START_TRIAL_LABEL);

      expect(await readEntitlementCache(context)).toEqual(previousCache);
    },
  );

  test('can be repeated after a cancellation', async () => {
    const { entitlements } = await renderFreshInstall({ rejectionCode: 'cancelled' });
    await pressButton(START_TRIAL_LABEL);
    entitlements.updateSettings({ rejectionCode: null });

    await pressButton(START_TRIAL_LABEL);

    expectHeading('About you');
  });

  test('grants access on foreground once a pending payment is approved', async () => {
    const context = await renderFreshInstall({ rejectionCode: 'pending' });
    await pressButton(START_TRIAL_LABEL);
    context.entitlements.updateSettings({ state: 'trial' });

    await emitLifecycleEvent(context, 'foreground');

    expectHeading('About you');
  });

  test('grants access when the cache write fails', async () => {
    const context = await renderFreshInstall();
    failWrites(context);

    await pressButton(START_TRIAL_LABEL);

    expectHeading('About you');
  });

  test('keeps access offline after the cache write failed', async () => {
    const context = await renderFreshInstall();
    failWrites(context);
    await pressButton(START_TRIAL_LABEL);
    context.entitlements.updateSettings({ state: 'offline' });

    await emitLifecycleEvent(context, 'foreground');

    expectHeading('About you');
  });

  test('is not overwritten by a check that started before it finished', async () => {
    const context = await renderFreshInstall({ delayMs: 1_000 });
    context.entitlements.current = () =>
      new Promise((resolve) => setTimeout(() => resolve(INACTIVE_ENTITLEMENT), 2_000));
    await pressButton(START_TRIAL_LABEL);
    await emitLifecycleEvent(context, 'background');
    await emitLifecycleEvent(context, 'foreground');

    await advanceTime(2_000);

    expectHeading('About you');
    expect(await readEntitlementCache(context)).toMatchObject({ active: true });
  });
});

describe('restore', () => {
  test('has no timeout', async () => {
    const { entitlements } = await renderFreshInstall({ delayMs: 120_000 });
    entitlements.updateSettings({ state: 'active' });
    await pressButton('Restore');

    await advanceTime(120_000);

    expectHeading('About you');
  });

  test('disables buying while it runs', async () => {
    await renderFreshInstall({ delayMs: 5_000 });

    await pressButton('Restore');

    expect(screen.getByRole('button', { name: START_TRIAL_LABEL })).toBeDisabled();
  });

  test.each([
    [{ state: 'none' }, 'Nothing to restore'],
    [{ state: 'offline' }, 'Could not reach the store'],
    [{ rejectionCode: 'cancelled' }, 'Restore cancelled'],
    [{ rejectionCode: 'refused' }, 'Restore did not finish'],
    [{ rejectionCode: 'pending' }, 'Payment not approved yet'],
  ])('with store settings %j shows "%s"', async (storeSettings, expectedText) => {
    await renderFreshInstall(storeSettings);

    await pressButton('Restore');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
