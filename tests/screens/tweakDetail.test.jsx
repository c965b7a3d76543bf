import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { failWrites, readRecords } from '../helpers/testContext';
import { fillTweakForm, openTweakFromToday } from '../helpers/tweakSteps';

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

  expect(screen.getByText('Today · Pain 5')).toBeOnTheScreen();
});

test('a failed write keeps the entered pain', async () => {
  failWrites(await renderTweak());
  await enterText('Pain', '2');

  await pressButton("Save today's pain");

  expect(screen.getByLabelText('Pain')).toHaveDisplayValue('2');
});

test('Android Back asks before it discards the entered pain', async () => {
  await renderTweak();
  await enterText('Pain', '2');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

test.each([
  ['an edited', '0', { date: '2027-01-11', pain: 0 }],
  ['an unchanged', '5', { date: '2027-01-10', pain: 5 }],
  ['an invalid', '11', { date: '2027-01-10', pain: 5 }],
])('resolving with %s pain of %s ends the log with %j', async (_, text, expectedEntry) => {
  const context = await renderTweak();
  await enterText('Pain', text);
  await pressButton('Mark as resolved');

  await pressButton('Resolve tweak');

  expect((await readRecords(context)).Tweak[0].painLog.at(-1)).toEqual(expectedEntry);
});

test('a double tap on Resolve goes back one screen', async () => {
  await renderApp({ scenario: 'active-tweak' });
  await pressButton('History');
  await pressButton(/^Left ring finger, A2/);
  await pressButton('Mark as resolved');

  await doublePressButton('Resolve tweak');

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('a resolved tweak shows its start date', async () => {
  await renderApp({ scenario: 'resolved-tweak' });
  await pressButton('History');

  await pressButton(/^Left ring finger, A2/);

  expect(screen.getByText('Started Sun 27 Dec 2026')).toBeOnTheScreen();
});

test('a reduced load carries its set-up sentence', async () => {
  await renderApp();
  await fillTweakForm(2);

  await pressButton('Save tweak');

  expect(screen.getByRole('button', { name: 'Hang 40 kg on the pulley.' })).toBeOnTheScreen();
});

test('no set-up sentence is shown while rest is recommended', async () => {
  await renderTweak('warning-signs');

  expect(screen.queryByRole('button', { name: /on the pulley/ })).toBeNull();
});

test('a reduced load that has changed since has no set-up sentence', async () => {
  await renderTweak('extreme-values');

  expect(screen.queryByRole('button', { name: /^Pull until the scale/ })).toBeNull();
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
