import { screen } from '@testing-library/react-native';
import { saveCheckIn } from '../../services/checkIns';
import {
  advanceTime,
  doublePressButton,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { createTestContext, readRecords } from '../helpers/testContext';
import { runTimerFor, runTimerToEnd } from '../helpers/timerSteps';
import { getWeekStrip, resumeOnDate } from '../helpers/todaySteps';

/** A session is stored when its first hang begins, after 10 s of Prepare. */
async function readSessionsAtFirstHang(context) {
  await runTimerFor(10);
  return (await readRecords(context)).Session;
}

test('one tap on Start runs the timer', async () => {
  await renderApp();

  await pressButton('Start');

  expect(screen.getByRole('heading', { name: 'Prepare' })).toBeOnTheScreen();
});

test('a double tap on Start begins one session', async () => {
  const context = await renderApp();

  await doublePressButton('Start');

  expect(await readSessionsAtFirstHang(context)).toMatchObject([
    { protocolId: 'max', plannedDate: '2027-01-11', overrideReadiness: false },
  ]);
});

test.each([
  ['Train anyway', 'low-readiness', 'Train lighter anyway'],
  ['Start anyway', 'new-plan', 'Start'],
])('a double tap on "%s" begins one session', async (confirmLabel, scenario, buttonName) => {
  const context = await renderApp({ scenario });
  await pressButton(buttonName);

  await doublePressButton(confirmLabel);

  expect(await readSessionsAtFirstHang(context)).toHaveLength(1);
});

test('a double tap on Warm up runs one timer', async () => {
  const { keepAwake } = await renderApp();

  await doublePressButton('Warm up');

  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
});

test('Warm up opens the warm-up', async () => {
  await renderApp();

  await pressButton('Warm up');

  expect(screen.getByRole('heading', { name: 'Get warm' })).toBeOnTheScreen();
});

test('a hard session on the day of the baseline test asks first', async () => {
  await renderApp({ scenario: 'new-plan' });

  await pressButton('Start');

  expect(screen.getByText('Two hard efforts close together')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('completing the next session on a day off moves it to today', async () => {
  await renderApp({ scenario: 'new-plan' });
  await pressButton('Start');
  await pressButton('Start anyway');

  await runTimerToEnd();
  await pressControl('radio', /^RPE 8,/);
  await pressButton('Save session');
  await pressButton('Back to Today');

  expect(getWeekStrip()).toHaveAccessibleName(/Monday: Power Endurance, trained.*Wednesday: off/);
  expect(screen.getByLabelText('Training streak: 1')).toBeOnTheScreen();
});

describe('with sore fingers', () => {
  test("Start begins Capacity in place of today's session", async () => {
    const context = await renderApp({ scenario: 'sore-fingers' });

    await pressButton('Start');

    expect(await readSessionsAtFirstHang(context)).toMatchObject([
      { protocolId: 'capacity', plannedDate: '2027-01-11' },
    ]);
  });

  test('one tap switches to the planned session', async () => {
    await renderApp({ scenario: 'sore-fingers' });

    await pressButton('Switch to Max Strength');

    expect(screen.getByRole('heading', { name: 'Max Strength' })).toBeOnTheScreen();
  });

  test('Capacity on a day off is an extra session', async () => {
    const context = await createTestContext({ scenario: 'new-plan' });
    await saveCheckIn(context, { soreness: 5, sleep: 5, energy: 5 });
    await launchApp(context);

    await pressButton('Start');

    expect(await readSessionsAtFirstHang(context)).toMatchObject([
      { protocolId: 'capacity', plannedDate: null },
    ]);
  });
});

describe('the rest override', () => {
  async function openOverride(scenario) {
    const context = await renderApp({ scenario });
    await pressButton('Train lighter anyway');
    return context;
  }

  test('offers Capacity, preselected, and Power Endurance', async () => {
    await openOverride('low-readiness');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Capacity');
    expect(screen.getByRole('radio', { checked: false })).toHaveAccessibleName('Power Endurance');
  });

  test('is recorded in the session after one confirmation', async () => {
    const context = await openOverride('low-readiness');

    await pressButton('Train anyway');

    expect(await readSessionsAtFirstHang(context)).toMatchObject([
      { protocolId: 'capacity', overrideReadiness: true },
    ]);
  });

  test('starts the chosen protocol', async () => {
    const context = await openOverride('active-tweak');
    await pressControl('radio', 'Power Endurance');

    await pressButton('Train anyway');

    expect(await readSessionsAtFirstHang(context)).toMatchObject([{ protocolId: 'power' }]);
  });

  test('can begin with the warm-up', async () => {
    await openOverride('low-readiness');
    await pressControl('switch', 'Warm up first');

    await pressButton('Train anyway');

    expect(screen.getByRole('heading', { name: 'Get warm' })).toBeOnTheScreen();
  });

  test('names the risk in a second confirmation when there are warning signs', async () => {
    await openOverride('warning-signs');

    await pressButton('Train anyway');

    expect(screen.getByText('This could be a torn pulley')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('starts once the risk is accepted', async () => {
    await openOverride('warning-signs');
    await pressButton('Train anyway');
    await advanceTime(700);

    await pressButton('I accept the risk');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('ignores the second tap of a double tap, which lands on the risk', async () => {
    await openOverride('warning-signs');
    await pressButton('Train anyway');
    await advanceTime(500);

    await pressButton('I accept the risk');

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('closes when its day ends', async () => {
    const context = await openOverride('low-readiness');

    await resumeOnDate(context, '2027-01-12');

    expect(screen.queryByRole('button', { name: 'Train anyway' })).toBeNull();
  });
});
