import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '../helpers/renderApp';
import { readProtocolState } from '../helpers/testContext';
import { fillTweakForm, openTweakFromToday } from '../helpers/tweakSteps';

async function logTweakWithPain(pain) {
  await fillTweakForm(pain);
  await pressButton('Save tweak');
  await pressButton('Done');
}

test('check 8: a tweak with pain 5 lowers the load by 10%', async () => {
  const context = await renderApp();

  await logTweakWithPain(5);

  expect((await readProtocolState(context, 'max')).loadKg).toBe(60.5);
});

test('check 8: a tweak with pain 5 shows a banner on Today', async () => {
  await renderApp();

  await logTweakWithPain(5);

  expect(screen.getByRole('button', { name: /^Left ring finger, A2.*pain 5/ })).toBeOnTheScreen();
});

test('check 8: a tweak with pain 5 hides Max Strength', async () => {
  await renderApp();

  await logTweakWithPain(5);

  expect(screen.getByRole('heading', { name: 'Rest today' })).toBeOnTheScreen();
  expect(screen.queryByText(/Max Strength/)).toBeNull();
});

test('check 8: Max Strength returns when the pain drops below 4', async () => {
  await renderApp({ scenario: 'active-tweak' });
  await openTweakFromToday();

  await enterText('Pain', '3');
  await pressButton("Save today's pain");
  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Max Strength' })).toBeOnTheScreen();
});

test('check 8: Max Strength returns when the tweak is resolved', async () => {
  await renderApp({ scenario: 'active-tweak' });
  await openTweakFromToday();

  await pressButton('Mark as resolved');
  await pressButton('Resolve tweak');

  expect(screen.getByRole('heading', { name: 'Max Strength' })).toBeOnTheScreen();
});
