import { screen } from '@testing-library/react-native';
import {
  finishTest,
  holdAttempt,
  openFirstAttempt,
  pressStepAction,
} from '../helpers/baselineSteps';
import { enterText, pressButton, pressControl, renderApp } from '../helpers/renderApp';
import { readProtocolState } from '../helpers/testContext';

test('check 3: 70 kg with a best hang of +14 kg on 20 mm gives Max Strength 67.0 kg', async () => {
  const context = await renderApp({ scenario: 'subscribed' });
  await enterText('Body weight', '70');
  await pressControl('radio', 'V6');
  await pressButton('Continue to the test');
  await openFirstAttempt();
  await holdAttempt('14');
  await finishTest();

  await pressStepAction('Save my plan');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(await readProtocolState(context, 'max')).toMatchObject({ loadKg: 67, edgeMm: 20 });
  await pressButton('Protocols');
  expect(screen.getByText('67.0 kg total (−3 kg assisted)')).toBeOnTheScreen();
});
