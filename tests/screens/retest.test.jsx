import { screen } from '@testing-library/react-native';
import { finishTest, holdAttempt, pressStepAction } from '../helpers/baselineSteps';
import { openSettingsRow } from '../helpers/dataSteps';
import { enterText, pressButton, pressControl, renderApp } from '../helpers/renderApp';
import { readRecords } from '../helpers/testContext';

async function openProfileStep() {
  await openSettingsRow(/^Retest baseline/);
  await pressStepAction('I am 18+ and pain-free');
}

async function runRetestAt72Kg() {
  await enterText('Body weight', '72');
  await pressStepAction('Continue');
  await pressStepAction('Already warm');
  await holdAttempt('18');
  await finishTest();
}

test('does not continue with an invalid body weight', async () => {
  await renderApp();
  await openProfileStep();
  await enterText('Body weight', '7');

  await pressStepAction('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 30 to 200.');
});

test('shows the old and new parameters before saving', async () => {
  await renderApp();
  await openProfileStep();

  await runRetestAt72Kg();

  expect(screen.getByLabelText('Load: from 67.0 kg to 72.0 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Load: from 50.5 kg to 54.0 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Load: from 33.5 kg to 36.0 kg')).toBeOnTheScreen();
});

test('says that tests on different edges do not compare', async () => {
  await renderApp();
  await openProfileStep();
  await pressControl('checkbox', '15 mm');
  await pressControl('checkbox', '20 mm');

  await runRetestAt72Kg();

  expect(screen.getByText(/used different edges/)).toBeOnTheScreen();
});

test('saving returns to Today', async () => {
  await renderApp();
  await openProfileStep();
  await runRetestAt72Kg();

  await pressStepAction('Save my plan');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('saving stores the test with the confirmed body weight', async () => {
  const context = await renderApp();
  await openProfileStep();
  await runRetestAt72Kg();

  await pressStepAction('Save my plan');

  expect(await readRecords(context)).toMatchObject({
    Profile: [{ bodyWeightKg: 72 }],
    BaselineTest: [{ bodyWeightKg: 70 }, { bodyWeightKg: 72, maxAddedKg: 18 }],
  });
});

test.each(['Leave for now', 'Discard this test'])('"%s" changes nothing', async (choice) => {
  const context = await renderApp();
  const recordsBefore = await readRecords(context);
  await openProfileStep();
  await runRetestAt72Kg();

  await pressButton('Keep my current plan');
  await pressButton(choice);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(await readRecords(context)).toEqual(recordsBefore);
});
