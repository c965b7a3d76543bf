import { screen } from '@testing-library/react-native';
import { createSamplePlan } from '../../dev/scenarios/actions';
import {
  doublePressButton,
  enterText,
  launchApp,
  pressAndroidBack,
  pressButton,
} from '../helpers/renderApp';
import {
  createTestContext,
  failWrites,
  readProtocolState,
  readRecords,
} from '../helpers/testContext';

async function renderAdjustment({ protocolName = 'Power Endurance', units = 'kg' } = {}) {
  const context = await createTestContext({ scenario: 'subscribed' });
  await createSamplePlan(context, { profile: { units } });
  await launchApp(context);
  await pressButton('Protocols');
  await pressButton(`Details and changes of ${protocolName}`);
  await pressButton('Adjust by hand');
  return context;
}

test.each([
  ['Max Strength', ['Total load']],
  ['Power Endurance', ['Total load', 'Reps', 'Sets']],
  ['Capacity', ['Total load', 'Hang time', 'Reps', 'Sets']],
])(
  '%s offers its load and the variables that it progresses',
  async (protocolName, expectedLabels) => {
    await renderAdjustment({ protocolName });

    const fields = screen.getAllByDisplayValue(/\d/);

    expect(fields.map((field) => field.props['aria-label'])).toEqual(expectedLabels);
  },
);

test('a double tap on Save stores one change', async () => {
  const context = await renderAdjustment();
  await pressButton('Increase Total load');

  await doublePressButton('Save changes');

  expect((await readRecords(context)).ProgressionChange).toHaveLength(1);
});

test('Save stores a manual change for each edited variable', async () => {
  const context = await renderAdjustment();
  await pressButton('Increase Total load');
  await pressButton('Decrease Sets');

  await pressButton('Save changes');

  expect((await readRecords(context)).ProgressionChange).toMatchObject([
    { variable: 'load', from: 50.5, to: 51, reason: 'manual' },
    { variable: 'sets', from: 3, to: 2, reason: 'manual' },
  ]);
});

test("the protocol's page lists a saved change", async () => {
  await renderAdjustment();
  await pressButton('Increase Reps');

  await pressButton('Save changes');

  expect(screen.getByText('From 6 reps to 7 reps')).toBeOnTheScreen();
});

test.each([
  ['Total load', '4', 'Enter a value from 5 to 350.'],
  ['Reps', '11', 'Enter a value from 3 to 10.'],
  ['Sets', '2.5', 'Enter a whole number.'],
])('%s of %s cannot be saved', async (label, text, expectedMessage) => {
  await renderAdjustment();

  await enterText(label, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('the set-up sentence opens the guide for the entered load', async () => {
  await renderAdjustment();
  await enterText('Total load', '52');

  await pressButton('Hang 18 kg on the pulley.');

  expect(screen.getByRole('heading', { name: 'Hang 18 kg on the pulley.' })).toBeOnTheScreen();
});

test('one step in pounds is one stored step of 0.5 kg', async () => {
  const context = await renderAdjustment({ units: 'lb' });
  await pressButton('Increase Total load');

  await pressButton('Save changes');

  expect((await readProtocolState(context, 'power')).loadKg).toBe(51);
});

test('a load typed in pounds shows the rounded value before it is saved', async () => {
  await renderAdjustment({ units: 'lb' });

  await enterText('Total load', '115');

  expect(screen.getByText(/^114.6 lb total/)).toBeOnTheScreen();
});

test.each([
  ['54.5', 0],
  ['55', 1],
])('raising 50.5 kg to %s shows %d cautions', async (text, expectedCount) => {
  await renderAdjustment();

  await enterText('Total load', text);

  expect(screen.queryAllByText('That is a big jump')).toHaveLength(expectedCount);
});

test('a failed write shows an error and keeps the input', async () => {
  failWrites(await renderAdjustment());
  await enterText('Reps', '8');

  await pressButton('Save changes');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('8');
});

test('Android Back asks before it drops an edit', async () => {
  await renderAdjustment();
  await pressButton('Increase Reps');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});
