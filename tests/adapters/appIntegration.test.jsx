// The rendered app on the real billing and notification adapters, in place of their fakes.

import { addPurchase, store } from './nativeModules/expoIap';
import { storeTap, system } from './nativeModules/expoNotifications';
import { screen } from '@testing-library/react-native';
import { entitlements } from '../../adapters/entitlements';
import { reminders } from '../../adapters/reminders';
import { launchApp, pressButton } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';

async function launchWithRealAdapters(scenario) {
  const context = await createTestContext({ scenario });
  await launchApp({ ...context, entitlements, reminders });
}

test('starting the trial opens Onboarding', async () => {
  await launchWithRealAdapters('fresh-install');

  await pressButton('Start 3-day free trial');

  expect(await screen.findByRole('heading', { name: 'About you' })).toBeOnTheScreen();
});

test('dismissing the payment sheet is shown as a cancellation', async () => {
  store.answerPaymentSheet = async () => 'user-cancelled';
  await launchWithRealAdapters('fresh-install');

  await pressButton('Start 3-day free trial');

  expect(await screen.findByText('Purchase cancelled')).toBeOnTheScreen();
});

test('a subscriber stays on Today when the offline store lists products but no purchase', async () => {
  Object.assign(store, { isOnline: false, isProductCacheFilled: true });

  await launchWithRealAdapters('training-day');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a subscription has ended when the reachable store lists nothing', async () => {
  await launchWithRealAdapters('training-day');

  expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
});

test('a launch from the daily reminder opens the check-in', async () => {
  addPurchase();
  await reminders.schedule('19:00');
  storeTap(system.pendingRequests[0]);

  await launchWithRealAdapters('new-plan');

  expect(await screen.findByRole('button', { name: 'Save check-in' })).toBeOnTheScreen();
});
