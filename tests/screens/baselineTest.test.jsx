import { screen } from '@testing-library/react-native';
import {
  FINISHED_DRAFT,
  holdAttempt,
  openFirstAttempt,
  openWarmUp,
  pressStepAction,
  renderFirstTest,
  runHang,
  runRepeater,
} from '../helpers/baselineSteps';
import { enterText, pressButton, pressControl } from '../helpers/renderApp';
import { failWrites, readRecords } from '../helpers/testContext';
import { runTimerFor, tapTimer } from '../helpers/timerSteps';

const FIRST_RESULT = { step: 'attemptResult', addedKg: 0 };
const FIFTH_RESULT = { ...FIRST_RESULT, attempts: Array(4).fill({ addedKg: 5, isHeld: false }) };
const REPEATER_REST = { step: 'repeaterSetup', attempts: FINISHED_DRAFT.attempts };

describe('before the attempts', () => {
  test.each([
    [0.5, 1],
    [1, 0],
  ])('%d years of climbing shows %i cautions', async (yearsClimbing, expectedCount) => {
    await renderFirstTest({ profile: { yearsClimbing } });

    expect(screen.queryAllByText('Under a year of climbing')).toHaveLength(expectedCount);
  });

  test('the equipment answers shape the first set-up', async () => {
    await renderFirstTest({ profile: { maxGrade: 'V1' } });
    await pressStepAction('I am 18+ and pain-free');
    await pressControl('radio', 'Feet on a bathroom scale');
    await pressControl('radio', '2.5 kg');

    await pressStepAction('Continue');
    await pressStepAction('Already warm');

    expect(screen.getByText('Pull until the scale reads 20 kg.')).toBeOnTheScreen();
  });

  test('the timed warm-up leads to the first attempt', async () => {
    await renderFirstTest();
    await openWarmUp();
    await pressStepAction('Start warm-up');

    await runTimerFor(300);

    expect(screen.getByText('Attempt 1 of 5')).toBeOnTheScreen();
  });
});

test.each([
  ['Start warm-up', { step: 'warmUpSetup' }],
  ['Start hang', { step: 'attemptSetup', addedKg: 0 }],
  ['Start the repeater', REPEATER_REST],
])('the second tap of a double tap on %s leaves the timer running', async (buttonName, draft) => {
  await renderFirstTest({ draft: { ...draft, lastHangEndMs: null } });

  await pressButton(buttonName);
  await tapTimer();

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Paused' })).toBeNull();
});

describe('attempts', () => {
  test.each([
    [5, 'Set your load'],
    [13, 'How did it go?'],
  ])('a tap %i s into the timer leads to "%s"', async (elapsedSec, expectedHeading) => {
    await renderFirstTest();
    await openFirstAttempt();
    await pressStepAction('Start hang');
    await runTimerFor(elapsedSec);

    await tapTimer();

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test.each([
    ['kg', 'Add 12 kg to your harness.'],
    ['lb', 'Add 20 lb to your harness.'],
  ])('holding 5 %s suggests a heavier load', async (units, expectedSetup) => {
    await renderFirstTest({ profile: { units } });
    await openFirstAttempt();

    await holdAttempt('5');

    expect(screen.getByText(expectedSetup)).toBeOnTheScreen();
  });

  test('the 3 min rest counts from the end of the hang', async () => {
    await renderFirstTest({ draft: FIRST_RESULT });
    await runTimerFor(40);

    await pressButton('Held 10 s');

    expect(screen.getByRole('timer')).toHaveTextContent('2:20');
  });

  test('the next hang can start when the rest ends', async () => {
    await renderFirstTest({ draft: FIRST_RESULT });
    await pressButton('Held 10 s');

    await runTimerFor(180);

    expect(screen.getByRole('button', { name: 'Start hang' })).toBeOnTheScreen();
  });

  test('the rest keeps running while the set-up guide is open', async () => {
    await renderFirstTest({ draft: FIRST_RESULT });
    await pressButton('Held 10 s');
    await pressButton(/^Add 7 kg/);

    await runTimerFor(60);
    await pressButton('Back');

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  test('the second tap of a double tap does not answer the next step', async () => {
    await renderFirstTest({ draft: FIRST_RESULT });

    await pressButton('Held 10 s');
    await pressButton('Skip rest');

    expect(screen.getByRole('heading', { name: 'Rest' })).toBeOnTheScreen();
  });

  test('cannot stop before an attempt is held', async () => {
    await renderFirstTest({ draft: FIRST_RESULT });

    await pressButton('Came off early');

    expect(screen.queryByRole('button', { name: 'That was my best' })).toBeNull();
  });

  test.each([
    ['Weight added', 'Added weight', '151', 'Enter a value from 0 to 150.'],
    ['Weight removed', 'Removed weight', '56', 'Enter a value from 0 to 55.'],
  ])('%s has a limit', async (direction, label, text, expectedMessage) => {
    await renderFirstTest({ draft: FIRST_RESULT });
    await pressControl('radio', direction);

    await enterText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Held 10 s' })).toBeDisabled();
  });

  test('the last attempt can be corrected', async () => {
    await renderFirstTest({ draft: FIRST_RESULT });
    await pressButton('Held 10 s');

    await pressButton('Edit attempt 1');
    await pressStepAction('Came off early');

    expect(screen.getByLabelText('Attempt 1: 0 kg, Came off')).toBeOnTheScreen();
  });

  test('a held fifth attempt leads to 5 min of rest', async () => {
    await renderFirstTest({ draft: FIFTH_RESULT });

    await pressButton('Held 10 s');

    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });

  test('five failed attempts lead to a retry with more assistance', async () => {
    await renderFirstTest({ draft: FIFTH_RESULT });
    await pressButton('Came off early');

    await pressStepAction('Try again');

    expect(screen.getByText('Next: Attempt 1')).toBeOnTheScreen();
    expect(screen.getByText('Hang 10.5 kg on the pulley.')).toBeOnTheScreen();
  });

  test('an answer counts while the write of its hang is pending', async () => {
    const { sqlite } = await renderFirstTest();
    await openFirstAttempt();
    jest
      .spyOn(await sqlite.openConnection(), 'runAsync')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2_000)));
    await runHang();

    await pressStepAction('Held 10 s');
    await runTimerFor(2);

    expect(screen.getByLabelText('Attempt 1: 0 kg, Held')).toBeOnTheScreen();
  });

  test('a failed write keeps the typed load', async () => {
    const context = await renderFirstTest();
    await openFirstAttempt();
    failWrites(context);

    await holdAttempt('12');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Added weight')).toHaveDisplayValue('12');
  });
});

describe('the repeater', () => {
  test('is set up at 60% of the best total', async () => {
    await renderFirstTest({ draft: REPEATER_REST });

    expect(screen.getByText('Hang 19.5 kg on the pulley.')).toBeOnTheScreen();
  });

  test.each([
    [16, '0'],
    [36, '2'],
    [38, '3'],
  ])('a tap after %i s counts %s full hangs', async (durationSec, expectedCount) => {
    await renderFirstTest({ draft: REPEATER_REST });

    await runRepeater(durationSec);

    expect(screen.getByLabelText('Full hangs')).toHaveDisplayValue(expectedCount);
  });

  test('stores a corrected count', async () => {
    const context = await renderFirstTest({ draft: { ...FINISHED_DRAFT, step: 'repeaterResult' } });
    await pressButton('Decrease Full hangs');

    await pressStepAction('See my plan');
    await pressStepAction('Save my plan');

    expect((await readRecords(context)).BaselineTest).toMatchObject([{ repeaterReps: 13 }]);
  });
});
