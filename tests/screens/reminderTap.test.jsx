import { act, screen } from '@testing-library/react-native';
import { expectHeading } from '../helpers/entitlementSteps';
import { advanceTime, launchApp, pressButton, renderApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';

async function tapReminder({ reminders }) {
  act(() => reminders.tapReminder());
  await advanceTime();
}

test('opens the check-in while the app is running', async () => {
  const context = await renderApp();

  await tapReminder(context);

  expectHeading('Check-in');
});

test('opens the check-in when the tap launches the app', async () => {
  const context = await createTestContext();
  context.reminders.tapReminder();

  await launchApp(context);

  expectHeading('Check-in');
});

test('opens one check-in for two taps', async () => {
  const context = await renderApp();
  await tapReminder(context);
  await tapReminder(context);

  await pressButton('Back');

  expectHeading('Today');
});

test('stays on the Paywall without an entitlement', async () => {
  const context = await renderApp({ entitlement: { state: 'expired' } });

  await tapReminder(context);

  expectHeading('Your subscription has ended');
});

test('opens the check-in once the entitlement gate opens', async () => {
  const context = await renderApp({ entitlement: { state: 'expired' } });
  await tapReminder(context);

  await pressButton('Subscribe');

  expectHeading('Check-in');
});

test('stays on Onboarding without a baseline', async () => {
  const context = await renderApp({ scenario: 'subscribed' });

  await tapReminder(context);

  expectHeading('About you');
});

test.each([
  ['a session', 'training-day', ['Start'], 'Prepare'],
  ['a warm-up', 'training-day', ['Warm up'], 'Get warm'],
  ['a retest', 'training-day', ['Settings', /^Retest baseline/], 'Retest'],
  ['RPE entry', 'rpe-pending', ['Rate session'], 'How hard was that?'],
])('opens no check-in over %s', async (_, scenario, buttonNames, expectedHeading) => {
  const context = await renderApp({ scenario });
  for (const buttonName of buttonNames) await pressButton(buttonName);

  await tapReminder(context);

  expectHeading(expectedHeading);
  expect(screen.queryByRole('heading', { name: 'Check-in' })).toBeNull();
});
