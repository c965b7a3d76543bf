import { screen } from '@testing-library/react-native';
import { StoreError } from '../../domain/subscription';
import {
  CONNECT_MESSAGE,
  expectHeading,
  renderFreshInstall,
  START_TRIAL_LABEL,
} from '../helpers/entitlementSteps';
import {
  advanceTime,
  emitLifecycleEvent,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';

/** Launches a fresh install whose first `getOffers` call runs `getOffers`. */
async function renderWithFirstOffers(getOffers) {
  const context = await createTestContext({ scenario: 'fresh-install' });
  jest.spyOn(context.entitlements, 'getOffers').mockImplementationOnce(getOffers);
  await launchApp(context);
}

const rejectAsUnreachable = () => Promise.reject(new StoreError('unreachable'));

describe('offers', () => {
  test('preselects the yearly trial', async () => {
    await renderFreshInstall();

    expect(screen.getByRole('radio', { name: 'Yearly, $39.99 a year, 3 days free' })).toBeChecked();
  });

  test('lists the monthly plan unselected', async () => {
    await renderFreshInstall();

    expect(screen.getByRole('radio', { name: 'Monthly, $5.99 a month' })).not.toBeChecked();
  });

  test.each([
    ['the trial conversion', '3 days free, then $39.99 a year.'],
    ['that a subscription is required', /A subscription is required/],
    ['automatic renewal', /renews automatically/],
    ['how to cancel', /cancel in your Google Play account/],
  ])('states %s', async (_, expectedText) => {
    await renderFreshInstall();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('states that the monthly plan is billed at once', async () => {
    await renderFreshInstall();

    await pressControl('radio', /^Monthly/);

    expect(screen.getByText('$5.99 a month, starting today.')).toBeOnTheScreen();
  });

  test('mentions no trial to a customer who is not eligible', async () => {
    await renderFreshInstall({ state: 'expired' });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/free|trial/)).toBeNull();
  });

  test('selects the monthly plan when it is the only offer', async () => {
    await renderWithFirstOffers(async () => [
      {
        productId: 'twentymil_monthly',
        period: 'monthly',
        displayPrice: 'Rp 99.000',
        trialDays: null,
      },
    ]);

    expect(screen.getByRole('radio', { name: 'Monthly, Rp 99.000 a month' })).toBeChecked();
  });

  test.each([
    ['rejects', rejectAsUnreachable],
    ['returns no offer', async () => []],
    ['is pending for 10 s', () => new Promise(() => {})],
  ])('reports a failure when getOffers %s', async (_, getOffers) => {
    await renderWithFirstOffers(getOffers);

    await advanceTime(10_000);

    expect(screen.getByText('Prices did not load')).toBeOnTheScreen();
  });

  test('loads failed offers again on Retry', async () => {
    await renderWithFirstOffers(rejectAsUnreachable);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: START_TRIAL_LABEL })).toBeOnTheScreen();
  });

  test('explains that the phone restricts purchases', async () => {
    await renderWithFirstOffers(() => Promise.reject(new StoreError('refused')));

    expect(screen.getByText('Purchases are not available')).toBeOnTheScreen();
  });
});

describe('slow store', () => {
  test('shows a spinner until the timeout', async () => {
    await renderFreshInstall({ state: 'slow' });

    await advanceTime(9_999);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test.each([
    [0, 'Checking with the store'],
    [3_000, 'The store is slow to answer'],
    [10_000, CONNECT_MESSAGE],
  ])('after %i ms shows "%s"', async (elapsedMs, expectedText) => {
    await renderFreshInstall({ state: 'slow' });

    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps Restore usable', async () => {
    const { entitlements } = await renderFreshInstall({ state: 'slow' });
    entitlements.updateSettings({ state: 'active' });

    await pressButton('Restore');

    expectHeading('About you');
  });
});

describe('after reconnecting', () => {
  test.each([
    ['Retry', () => pressButton('Retry')],
    ['a foreground event', (context) => emitLifecycleEvent(context, 'foreground')],
  ])('%s shows the offers', async (_, triggerCheck) => {
    const context = await renderFreshInstall({ state: 'offline' });
    context.entitlements.updateSettings({ state: 'none' });

    await triggerCheck(context);

    expect(screen.getByRole('button', { name: START_TRIAL_LABEL })).toBeOnTheScreen();
  });
});

describe('expired subscription', () => {
  // A real store reports 'none' after an expiry, because it lists only active products.
  test.each(['expired', 'none'])(
    'says that data is kept when the store state is %s',
    async (state) => {
      await renderApp({ entitlement: { state } });

      expectHeading('Your subscription has ended');
      expect(screen.getByText('Your plan and history are kept')).toBeOnTheScreen();
    },
  );

  test('links to deleting data when training data exists', async () => {
    await renderApp({ entitlement: { state: 'expired' } });

    await pressButton('Delete all data');

    expectHeading('Delete all data');
  });

  test('has no delete link without training data', async () => {
    await renderFreshInstall({ state: 'expired' });

    expect(screen.queryByRole('button', { name: 'Delete all data' })).toBeNull();
  });
});

test.each([
  ['Terms', /starts with a 3-day free trial/],
  ['Privacy', /no account, no analytics, no adverts and no server/],
])('%s opens offline', async (documentName, expectedText) => {
  await renderFreshInstall({ state: 'offline' });

  await pressButton(documentName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
