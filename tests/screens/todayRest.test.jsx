import { screen } from '@testing-library/react-native';
import { logSampleTweak } from '../../dev/scenarios/actions';
import { saveCheckIn } from '../../services/checkIns';
import { saveWeeklySchedule } from '../../services/schedule';
import { launchApp, pressButton, renderApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';
import { getWeekStrip } from '../helpers/todaySteps';

async function launchWithLowReadiness(context) {
  await saveCheckIn(context, { soreness: 5, sleep: 1, energy: 1 });
  await launchApp(context);
}

function listMaxStrengthMentions() {
  return [
    ...screen.queryAllByText(/Max/),
    ...screen.queryAllByLabelText(/Max/),
    ...screen.queryAllByHintText(/Max/),
  ];
}

test.each([
  ['low-readiness', /^Your readiness is under 40/],
  ['active-tweak', /^Your ring finger needs a break.*pain is below 4/],
  ['warning-signs', /^Your ring finger shows warning signs\. Have a clinician look at it/],
])('the rest card of %s gives its reason', async (scenario, expectedText) => {
  await renderApp({ scenario });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['a streak of 1', 'day-off', 1],
  ['no streak', 'training-day', 0],
])('the rest card with %s (%s) has %i streak tags', async (_, scenario, expectedCount) => {
  await launchWithLowReadiness(await createTestContext({ scenario }));

  expect(screen.queryAllByText('Your streak is safe')).toHaveLength(expectedCount);
});

test('the rest card shows the next session that is not hidden', async () => {
  await renderApp({ scenario: 'low-readiness' });

  expect(screen.getByText('Next session · Wed 13 Jan')).toBeOnTheScreen();
});

test('a week of Max Strength alone has no next session during rest', async () => {
  const context = await createTestContext();
  await saveWeeklySchedule(context, {
    weeklySchedule: [null, 'max', null, null, 'max', null, null],
  });

  await launchWithLowReadiness(context);

  expect(screen.getByRole('heading', { name: 'Rest today' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Next session/)).toBeNull();
});

test('a good check-in does not say "Ready to train" while a tweak recommends rest', async () => {
  const context = await createTestContext({ scenario: 'active-tweak' });
  await saveCheckIn(context, { soreness: 1, sleep: 5, energy: 5 });

  await launchApp(context);

  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});

test('a tweak with pain 3 leaves Max Strength available', async () => {
  const context = await createTestContext();
  await logSampleTweak(context, { pain: 3 });

  await launchApp(context);

  expect(screen.getByRole('heading', { name: 'Max Strength' })).toBeOnTheScreen();
});

describe('hidden Max Strength', () => {
  test.each(['power-day', 'done-today', 'interrupted-session', 'layoff', 'plateau', 'retest-due'])(
    'is not named in %s',
    async (scenario) => {
      await launchWithLowReadiness(await createTestContext({ scenario }));

      expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
      expect(listMaxStrengthMentions()).toHaveLength(0);
    },
  );

  test('is not named by the sheet that moves it', async () => {
    await renderApp({ scenario: 'low-readiness' });

    await pressButton('Move session');

    expect(listMaxStrengthMentions()).toHaveLength(0);
  });

  test('is marked as paused in the week strip', async () => {
    await launchWithLowReadiness(await createTestContext({ scenario: 'power-day' }));

    expect(getWeekStrip()).toHaveAccessibleName(/Saturday: Heavy hangs, paused/);
  });
});
