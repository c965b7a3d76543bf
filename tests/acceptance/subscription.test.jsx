import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  CONNECT_MESSAGE,
  expectHeading,
  readEntitlementCache,
  renderFreshInstall,
  START_TRIAL_LABEL,
} from '../helpers/entitlementSteps';
import { advanceTime, pressButton } from '../helpers/renderApp';

const STORE_NAMES = Platform.select({
  ios: { own: /App Store/, other: /Google|Android/ },
  android: { own: /Google Play/, other: /App Store|Apple|iCloud/ },
});

test('check 1: an offline first launch shows the connect message', async () => {
  await renderFreshInstall({ state: 'offline' });

  expect(screen.getByText(CONNECT_MESSAGE)).toBeOnTheScreen();
});

test('check 1: an offline first launch opens no other screen', async () => {
  await renderFreshInstall({ state: 'offline' });

  await advanceTime(60_000);

  const buttonNames = screen
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel);
  expect(buttonNames).toEqual(['Retry', 'Restore', 'Terms', 'Privacy']);
});

test('check 2: starting the yearly trial makes the entitlement active', async () => {
  const context = await renderFreshInstall();

  await pressButton(START_TRIAL_LABEL);

  expect(await readEntitlementCache(context)).toEqual({
    active: true,
    productId: 'twentymil_yearly',
    expiresAt: '2027-01-14T09:00:00.000Z',
    checkedAt: '2027-01-11T09:00:00.000Z',
  });
});

test('check 2: starting the yearly trial opens Onboarding', async () => {
  await renderFreshInstall();

  await pressButton(START_TRIAL_LABEL);

  expectHeading('About you');
});

test("the Paywall names only the platform's own store", async () => {
  await renderFreshInstall();

  expect(screen.getByText(STORE_NAMES.own)).toBeOnTheScreen();
  expect(screen.queryByText(STORE_NAMES.other)).toBeNull();
});

test.each(['Terms', 'Privacy'])("%s names only the platform's own store", async (documentName) => {
  await renderFreshInstall();

  await pressButton(documentName);

  expect(screen.queryAllByText(STORE_NAMES.own)).not.toHaveLength(0);
  expect(screen.queryByText(STORE_NAMES.other)).toBeNull();
});
