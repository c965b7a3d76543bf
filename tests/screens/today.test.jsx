import { screen } from '@testing-library/react-native';
import {
  createSamplePlan,
  logSampleTweak,
  runSession,
  SAMPLE_BASELINE,
} from '../../dev/scenarios/actions';
import { adjustProtocol } from '../../services/adjustments';
import { saveBaselineTest } from '../../services/baseline';
import { saveProfile } from '../../services/profile';
import { launchApp, pressButton, renderApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';
import { getWeekStrip, resumeOnDate } from '../helpers/todaySteps';

describe('a training day', () => {
  test('shows the planned session with its load and parameters', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Max Strength' })).toBeOnTheScreen();
    expect(screen.getByLabelText('67.0 kg total (−3 kg assisted)')).toBeOnTheScreen();
    for (const text of ["Today's session · 13 min", '20 mm', '5 × 10 s', '3 min rest', 'RPE 8']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    [70, '70.0 kg total (body weight)', /^Body weight/],
    [75, '75.0 kg total (+5 kg added)', /^\+5kg added/],
  ])('shows a load of %d kg as "%s"', async (load, expectedLabel, expectedText) => {
    const context = await createTestContext();
    await adjustProtocol(context, { protocolId: 'max', values: { load } });

    await launchApp(context);

    expect(screen.getByLabelText(expectedLabel)).toHaveTextContent(expectedText);
  });

  test('shows every weight in pounds', async () => {
    const context = await createTestContext({ scenario: 'layoff' });
    await saveProfile(context, { units: 'lb' });

    await launchApp(context);

    expect(screen.getByLabelText('147.7 lb total (−6.6 lb assisted)')).toBeOnTheScreen();
    expect(screen.queryByText(/kg/)).toBeNull();
  });

  test('shows the loadable weight in large digits, as the set-up sentence does', async () => {
    const context = await createTestContext();
    await saveProfile(context, { weightStepKg: 2.5 });

    await launchApp(context);

    expect(screen.getByText('−2.5')).toBeOnTheScreen();
  });

  test.each([
    ['Hang 3 kg on the pulley.', 'Set-up guide'],
    ['Log a tweak', 'New tweak'],
    [/^This week/, 'Training days'],
    ['Protocols', 'Protocols'],
    ['Progress', 'Progress'],
    ['History', 'History'],
    ['Settings', 'Settings'],
  ])('"%s" opens the screen "%s"', async (buttonName, expectedHeading) => {
    await renderApp();

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

test('a day off shows the next session with its date', async () => {
  await renderApp({ scenario: 'day-off' });

  expect(screen.getByText('Next · Tue 12 Jan · 9 min')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Power Endurance' })).toBeOnTheScreen();
});

test.each([
  ['new-plan', '2027-01-11', 'You tested today. Rest your fingers until this session.'],
  ['done-today', '2027-01-12', 'Today is a day off. Your fingers are still recovering.'],
  ['done-today', '2027-01-14', 'Today is a day off. You can do this one early.'],
])('the day off of %s on %s says "%s"', async (scenario, localDate, expectedText) => {
  const context = await renderApp({ scenario });

  await resumeOnDate(context, localDate);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a retest replaces today's planned session", async () => {
  const context = await createTestContext();
  await saveBaselineTest(context, SAMPLE_BASELINE);

  await launchApp(context);

  expect(screen.getByText('Next · Wed 13 Jan · 9 min')).toBeOnTheScreen();
});

describe('a finished day', () => {
  test('says that it is done, in place of Start', async () => {
    await renderApp({ scenario: 'done-today' });

    expect(screen.getByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  test('shows the next session with its date', async () => {
    await renderApp({ scenario: 'done-today' });

    expect(screen.getByText('Next session · Wed 13 Jan')).toBeOnTheScreen();
    expect(screen.getByText('3 × 6 · 50.5 kg total (−19.5 kg assisted)')).toBeOnTheScreen();
  });

  test('opens its session', async () => {
    await renderApp({ scenario: 'done-today' });

    await pressButton('View session');

    expect(screen.getByRole('button', { name: 'Edit session' })).toBeOnTheScreen();
  });
});

test.each(['2027-01-11', '2027-01-12'])(
  "Monday's unrated session can be rated on %s",
  async (localDate) => {
    const context = await renderApp({ scenario: 'rpe-pending' });
    await resumeOnDate(context, localDate);

    await pressButton('Rate session');

    expect(screen.getByRole('heading', { name: 'How hard was that?' })).toBeOnTheScreen();
  },
);

test.each([
  ['training-day', '2027-01-11', /Monday: Max Strength, planned\. Tuesday: off/],
  ['training-day', '2027-01-12', /Monday: Max Strength, missed/],
  ['done-today', '2027-01-12', /Monday: Max Strength, trained/],
  ['low-readiness', '2027-01-12', /Monday: rested/],
  ['new-plan', '2027-01-11', /Monday: baseline test/],
])('the week strip of %s on %s reads %s', async (scenario, localDate, expectedName) => {
  const context = await renderApp({ scenario });

  await resumeOnDate(context, localDate);

  expect(getWeekStrip()).toHaveAccessibleName(expectedName);
});

describe('tweak banners', () => {
  test("a banner asks for today's pain", async () => {
    await renderApp({ scenario: 'active-tweak' });

    const name = "Left ring finger, A2 · pain 5. Update today's pain.";
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('each of several banners opens its own tweak', async () => {
    const context = await createTestContext({ scenario: 'active-tweak' });
    await logSampleTweak(context, { hand: 'R', finger: 'middle', location: 'PIP', pain: 2 });
    await launchApp(context);

    await pressButton(/^Right middle finger, PIP · pain 2/);

    expect(screen.getByRole('heading', { name: 'Tweak' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /^Right middle finger/ })).toBeOnTheScreen();
  });
});

describe('hard days', () => {
  test('a hard session on the day after the baseline test is pointed out', async () => {
    const context = await createTestContext({ scenario: 'subscribed' });
    await createSamplePlan(context, { ageDays: 1 });

    await launchApp(context);

    expect(screen.getByText(/^Baseline test yesterday, then Max Strength today/)).toBeOnTheScreen();
  });

  test('the notice offers to move the later session', async () => {
    const context = await createTestContext({ scenario: 'day-off' });
    await runSession(context, { protocolId: 'max', rpe: 8 });
    await launchApp(context);

    await pressButton(/A hard session today, then Power Endurance tomorrow/);

    expect(screen.getByRole('heading', { name: 'Move Power Endurance' })).toBeOnTheScreen();
  });

  test('the default week has no notice', async () => {
    await renderApp();

    expect(screen.queryByText('Hard days close together')).toBeNull();
  });
});
