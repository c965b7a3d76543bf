import { screen } from '@testing-library/react-native';
import { saveWeeklySchedule } from '../../services/schedule';
import {
  doublePressButton,
  launchApp,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { createTestContext, failWrites, readRecords } from '../helpers/testContext';
import { getWeekStrip, resumeOnDate } from '../helpers/todaySteps';

async function editWeek(optionNames) {
  await pressButton(/^This week/);
  for (const optionName of optionNames) await pressControl('radio', optionName);
}

async function saveWeek(optionNames) {
  await editWeek(optionNames);
  await pressButton('Save week');
  await pressButton('Back');
}

describe('editing the week', () => {
  test('allows Max Strength twice', async () => {
    const context = await renderApp();

    await saveWeek(['Friday: Max Strength']);

    const { Plan } = await readRecords(context);
    expect(Plan.at(-1).weeklySchedule).toEqual([null, 'max', null, 'power', null, 'max', null]);
  });

  test('applies from tomorrow', async () => {
    await renderApp();

    await saveWeek(['Monday: Off', 'Tuesday: Capacity']);

    expect(getWeekStrip()).toHaveAccessibleName(/Monday: Max Strength, planned. Tuesday: Capacity/);
  });

  test('keeps the last training day and says why', async () => {
    await renderApp();

    await editWeek(['Friday: Off', 'Wednesday: Off', 'Monday: Off']);

    expect(screen.getByRole('radio', { name: 'Monday: Max Strength' })).toBeChecked();
    expect(screen.getByText(/needs at least one training day/)).toBeOnTheScreen();
  });

  test.each([
    ['Thursday: Max Strength', 'Wednesday and Thursday are both hard'],
    ['Sunday: Power Endurance', 'Sunday and Monday are both hard'],
  ])('"%s" warns that %s', async (optionName, expectedText) => {
    await renderApp();

    await editWeek([optionName]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not turn a past day off into a missed day', async () => {
    const context = await renderApp({ scenario: 'done-today' });
    await resumeOnDate(context, '2027-01-13');

    await saveWeek(['Tuesday: Capacity']);

    expect(screen.getByLabelText('Training streak: 1')).toBeOnTheScreen();
  });

  test('does not repair a missed day', async () => {
    const context = await renderApp({ scenario: 'done-today' });
    await resumeOnDate(context, '2027-01-14');

    await saveWeek(['Wednesday: Off']);

    expect(screen.getByLabelText('Training streak: 0')).toBeOnTheScreen();
  });

  test('stores one new plan after a double tap on Save', async () => {
    const context = await renderApp();
    await editWeek(['Friday: Off']);

    await doublePressButton('Save week');

    expect((await readRecords(context)).Plan).toHaveLength(2);
  });

  test('keeps the edit after a failed write', async () => {
    const context = await renderApp();
    await editWeek(['Friday: Off']);
    failWrites(context);

    await pressButton('Save week');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Friday: Off' })).toBeChecked();
  });

  test('asks before Back discards the edit', async () => {
    await renderApp();
    await editWeek(['Friday: Off']);

    await pressAndroidBack();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('moving a session', () => {
  async function moveFridaySessionToSunday() {
    await pressButton(/^This week/);
    await pressButton('Capacity, Fri 15 Jan');
    await pressControl('radio', 'Sun 17 Jan');
    await pressButton('Move to Sun 17 Jan');
  }

  test('offers the free days within three days', async () => {
    await renderApp();

    await pressButton('Move session');

    const labels = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
    expect(labels).toEqual(['Tomorrow', 'Thu 14 Jan']);
  });

  test('does not offer a hard session the day of the baseline test', async () => {
    await renderApp({ scenario: 'new-plan' });

    await pressButton('Move session');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Tomorrow');
  });

  test('preselects a later day when each of them is next to a hard day', async () => {
    const context = await renderApp();
    await resumeOnDate(context, '2027-01-17');

    await pressButton('Move session');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Tue 19 Jan');
  });

  test('marks only the days next to a hard day', async () => {
    await renderApp({ scenario: 'done-today' });

    await pressButton('Move session');

    expect(screen.getByHintText('Next to another hard day')).toHaveAccessibleName('Tomorrow');
  });

  test('works for any upcoming session', async () => {
    await renderApp();

    await moveFridaySessionToSunday();

    expect(screen.getByRole('button', { name: 'Capacity, Sun 17 Jan' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Capacity, Fri 15 Jan' })).toBeNull();
  });

  test('makes a later edit of the week warn that it undoes the move', async () => {
    await renderApp();
    await moveFridaySessionToSunday();

    await pressControl('radio', 'Wednesday: Off');

    expect(screen.getByText(/also undoes the moves/)).toBeOnTheScreen();
  });

  test.each([
    ['keeps the streak past its old day', '2027-01-14', 'Training streak: 1'],
    ['resets the streak when its new day is missed', '2027-01-15', 'Training streak: 0'],
  ])('%s', async (description, localDate, expectedLabel) => {
    const context = await renderApp({ scenario: 'done-today' });
    await pressButton('Move session');
    await pressButton('Move to Thu 14 Jan');

    await resumeOnDate(context, localDate);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('succeeds once after a double tap', async () => {
    await renderApp();
    await pressButton('Move session');

    await doublePressButton('Move to Tue 12 Jan');

    expect(screen.getByText('Moved to Tue 12 Jan')).toBeOnTheScreen();
  });

  test('keeps the sheet open after a failed write', async () => {
    const context = await renderApp();
    await pressButton('Move session');
    failWrites(context);

    await pressButton('Move to Tue 12 Jan');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  });

  test('explains when no day is free', async () => {
    const context = await createTestContext();
    await saveWeeklySchedule(context, { weeklySchedule: Array(7).fill('capacity') });
    await launchApp(context);

    await pressButton('Move session');

    expect(screen.getByText(/^There is no free day within 3 days/)).toBeOnTheScreen();
  });
});
