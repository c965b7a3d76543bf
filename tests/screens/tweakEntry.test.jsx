import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { failWrites, readProtocolState, readRecords } from '../helpers/testContext';
import { fillTweakForm } from '../helpers/tweakSteps';

test('stores the hand, finger, location, pain and note', async () => {
  const context = await renderApp();
  await fillTweakForm(2);
  await pressControl('radio', 'Right hand');
  await enterText('Note', 'Mono pocket');

  await pressButton('Save tweak');

  expect((await readRecords(context)).Tweak).toMatchObject([
    {
      hand: 'R',
      finger: 'ring',
      location: 'A2',
      note: 'Mono pocket',
      painLog: [{ date: '2027-01-11', pain: 2 }],
    },
  ]);
});

test('shows the loads before and after the cut', async () => {
  await renderApp();
  await fillTweakForm(2);

  await pressButton('Save tweak');

  expect(screen.getByLabelText('Power Endurance: from 50.5 kg to 45.5 kg')).toBeOnTheScreen();
});

test('asks for the finger and the location when they are missing', async () => {
  await renderApp();
  await pressButton('Log a tweak');

  await pressButton('Save tweak');

  expect(screen.getByText('Choose the finger and the spot first.')).toBeOnTheScreen();
});

test.each([
  ['Pain', 'Enter a value from 0 to 10.', '11'],
  ['Note', 'A note holds 2000 characters. Remove 1 to save it.', 'a'.repeat(2001)],
])('blocks saving an invalid %s with the message %j', async (label, expectedMessage, text) => {
  await renderApp();
  await fillTweakForm(2);

  await enterText(label, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save tweak' })).toBeDisabled();
});

test('advises a clinician when there are warning signs', async () => {
  await renderApp();
  await fillTweakForm(0);

  await pressControl('switch', 'Any warning signs?');

  expect(screen.getByText('Stop training and have it looked at')).toBeOnTheScreen();
});

test('a double tap on Save stores one tweak', async () => {
  const context = await renderApp();
  await fillTweakForm(2);

  await doublePressButton('Save tweak');

  expect((await readRecords(context)).Tweak).toHaveLength(1);
});

test('a failed write shows an error and keeps the input', async () => {
  const context = await renderApp();
  await fillTweakForm(7);
  failWrites(context);

  await pressButton('Save tweak');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pain')).toHaveDisplayValue('7');
});

test('Android Back asks before it discards the input', async () => {
  await renderApp();
  await fillTweakForm(2);

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

describe('at the location of an active tweak', () => {
  test.each([
    ['Update its pain', 60.5],
    ['Log a new injury', 54.5],
  ])('%j leaves Max Strength at %d kg', async (buttonName, expectedLoadKg) => {
    const context = await renderApp({ scenario: 'active-tweak' });
    await fillTweakForm(6);
    await pressButton('Save tweak');

    await pressButton(buttonName);

    expect((await readProtocolState(context, 'max')).loadKg).toBe(expectedLoadKg);
  });

  test('a double tap on the pain update adds the note once', async () => {
    const context = await renderApp({ scenario: 'active-tweak' });
    await fillTweakForm(6);
    await enterText('Note', 'Worse today');
    await pressButton('Save tweak');

    await doublePressButton('Update its pain');

    expect((await readRecords(context)).Tweak).toMatchObject([{ note: 'Worse today' }]);
  });

  test.each([
    ['stores the pain', { painLog: [{ pain: 6 }] }],
    ['adds the note', { note: 'Worse today' }],
    ['keeps the warning signs', { hasWarningSigns: true }],
  ])('a pain update %s', async (_, expectedFields) => {
    const context = await renderApp({ scenario: 'warning-signs' });
    await fillTweakForm(6);
    await enterText('Note', 'Worse today');
    await pressButton('Save tweak');

    await pressButton('Update its pain');

    expect((await readRecords(context)).Tweak).toMatchObject([expectedFields]);
  });
});
