import { screen } from '@testing-library/react-native';
import {
  CONNECT_MESSAGE,
  expectHeading,
  readEntitlementCache,
  renderFreshInstall,
  renderWithCache,
} from '../helpers/entitlementSteps';
import {
  advanceTime,
  emitLifecycleEvent,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { renderSettings } from '../helpers/settingsSteps';
import { readRecords } from '../helpers/testContext';
import { renderRunningSession, runTimerToEnd } from '../helpers/timerSteps';

const PAST_EXPIRY = { expiresAt: '2027-01-11T08:59:59.000Z' };
const FUTURE_EXPIRY = { expiresAt: '2027-01-11T09:00:30.000Z' };
const EXPIRED_HEADING = 'Your subscription has ended';

async function expireOnForeground(context) {
  context.entitlements.updateSettings({ state: 'expired' });
  await emitLifecycleEvent(context, 'background');
  await emitLifecycleEvent(context, 'foreground');
}

describe('active cache', () => {
  test('opens the app before the store answers', async () => {
    await renderWithCache({ cache: FUTURE_EXPIRY, storeState: 'slow' });

    expectHeading('Today');
  });

  test('keeps the app open when the check times out', async () => {
    await renderWithCache({ cache: FUTURE_EXPIRY, storeState: 'slow' });

    await advanceTime(10_000);

    expectHeading('Today');
  });

  test.each([FUTURE_EXPIRY, { expiresAt: null }])(
    'opens the app offline with %j',
    async (cache) => {
      await renderWithCache({ cache, storeState: 'offline' });

      expectHeading('Today');
    },
  );

  test('is replaced by the result of the launch check', async () => {
    const context = await renderWithCache({ cache: FUTURE_EXPIRY, storeState: 'active' });

    expect(await readEntitlementCache(context)).toMatchObject({
      expiresAt: '2027-02-10T09:00:00.000Z',
    });
  });
});

describe('cache past expiresAt', () => {
  test('asks to connect when the store is unreachable', async () => {
    await renderWithCache({ cache: PAST_EXPIRY, storeState: 'offline' });

    expect(screen.getByText(CONNECT_MESSAGE)).toBeOnTheScreen();
  });

  test('is not written as inactive when the store is unreachable', async () => {
    const context = await renderWithCache({ cache: PAST_EXPIRY, storeState: 'offline' });

    expect(await readEntitlementCache(context)).toMatchObject({ active: true });
  });

  test('opens the app when the subscription has renewed', async () => {
    await renderWithCache({ cache: PAST_EXPIRY, storeState: 'active' });

    expectHeading('Today');
  });

  test('asks to connect on foreground when it expired in the background', async () => {
    const context = await renderWithCache({ cache: FUTURE_EXPIRY, storeState: 'offline' });
    await advanceTime(31_000);

    await emitLifecycleEvent(context, 'foreground');

    expect(screen.getByText(CONNECT_MESSAGE)).toBeOnTheScreen();
  });
});

test('an inactive cache blocks the app offline', async () => {
  await renderWithCache({ cache: { active: false }, storeState: 'offline' });

  expectHeading(EXPIRED_HEADING);
});

test.each(['offline', 'slow'])('a check writes nothing when the store is %s', async (state) => {
  const context = await renderFreshInstall({ state });

  await advanceTime(60_000);

  expect(await readEntitlementCache(context)).toBeNull();
});

test('deleting all data offline forgets the entitlement', async () => {
  await renderSettings({ entitlement: { state: 'offline' } });
  await pressButton('Delete all data');
  await pressButton('Delete all data');

  await pressButton('Delete everything');

  expect(screen.getByText(CONNECT_MESSAGE)).toBeOnTheScreen();
});

describe('expired result', () => {
  test('replaces the open screen with the Paywall', async () => {
    const context = await renderSettings();

    await expireOnForeground(context);

    expectHeading(EXPIRED_HEADING);
  });

  test('is cached as inactive', async () => {
    const context = await renderApp();

    await expireOnForeground(context);

    expect(await readEntitlementCache(context)).toMatchObject({ active: false });
  });

  test('keeps the training data', async () => {
    const context = await renderApp({ scenario: 'done-today' });
    const previousRecords = await readRecords(context);

    await expireOnForeground(context);

    expect(await readRecords(context)).toEqual(previousRecords);
  });

  test('does not interrupt a running timer', async () => {
    const context = await renderRunningSession({ elapsedSec: 30 });

    await expireOnForeground(context);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('lets a running session continue to RPE entry', async () => {
    const context = await renderRunningSession({ elapsedSec: 30 });
    await expireOnForeground(context);

    await runTimerToEnd();

    expectHeading('How hard was that?');
  });

  test('shows the Paywall once the session is rated', async () => {
    const context = await renderApp({ scenario: 'rpe-pending' });
    await pressButton('Rate session');
    await expireOnForeground(context);
    await pressControl('radio', /^RPE 5,/);
    await pressButton('Save session');

    await pressButton('Back to Today');

    expectHeading(EXPIRED_HEADING);
  });
});
