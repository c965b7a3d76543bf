import { screen } from '@testing-library/react-native';
import { doublePressButton, pressButton, pressControl, renderApp } from '../helpers/renderApp';
import { readRecords } from '../helpers/testContext';
import { openTweakFromToday } from '../helpers/tweakSteps';

async function renderTweak(scenario = 'active-tweak') {
  const context = await renderApp({ scenario });
  await openTweakFromToday();
  return context;
}

test('a double tap on Save adds one pain entry for today', async () => {
  const context = await renderTweak();
  await pressButton('Decrease Pain');

  await doublePressButton("Save today's pain");

  expect((await readRecords(context)).Tweak[0].painLog).toEqual([
    { date: '2027-01-09', pain: 6 },
    { date: '2027-01-10', pain: 5 },
    { date: '2027-01-11', pain: 4 },
  ]);
});

test('the pain chart shows a saved update', async () => {
  await renderTweak();

  await pressButton("Save today's pain");

  expect(screen.getByText('Today · pain 5')).toBeOnTheScreen();
});

test('clearing the warning signs ends the rest recommendation', async () => {
  await renderTweak('warning-signs');

  await pressButton('The warning signs are gone');
  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Max Strength' })).toBeOnTheScreen();
});

test('a double tap on Save in an edit returns to the updated tweak', async () => {
  await renderTweak();
  await pressButton('Edit tweak');
  await pressControl('radio', 'Middle');

  await doublePressButton('Save tweak');

  expect(screen.getByRole('heading', { name: 'Left middle finger, A2' })).toBeOnTheScreen();
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering the delete confirmation with %s leaves %d tweaks', async (answer, expectedCount) => {
  const context = await renderTweak();
  await pressButton('Delete tweak');

  await pressButton(answer);

  expect((await readRecords(context)).Tweak).toHaveLength(expectedCount);
});
