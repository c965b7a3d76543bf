import { screen } from '@testing-library/react-native';
import { advanceTime, emitLifecycleEvent, renderApp } from '../helpers/renderApp';
import { resumeOnDate } from '../helpers/todaySteps';

test.each([
  ['in UTC', 'UTC', '2027-01-11T23:59:30Z', 'Tue 12 Jan'],
  ['after a 23-hour day', 'Europe/London', '2027-03-28T22:59:30Z', 'Mon 29 Mar'],
  ['after a 25-hour day', 'Europe/London', '2027-10-31T23:59:30Z', 'Mon 1 Nov'],
])('midnight %s starts a new day', async (description, timeZone, timestamp, expectedDate) => {
  await renderApp({ scenario: 'done-today', timeZone, timestamp });

  await advanceTime(30_000);

  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('a rest recommendation from low readiness ends at midnight', async () => {
  await renderApp({ scenario: 'low-readiness', timestamp: '2027-01-11T23:59:30Z' });

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test("returning to the foreground two days later shows that day's session", async () => {
  const context = await renderApp({ scenario: 'done-today' });

  await resumeOnDate(context, '2027-01-13');

  expect(screen.getByText("Today's session · 9 min")).toBeOnTheScreen();
});

test('a time zone that is a day ahead shows its date within a minute', async () => {
  const context = await renderApp({ timestamp: '2027-01-11T20:00:00Z' });

  context.clock.timeZone = 'Asia/Tokyo';
  await advanceTime(60_000);

  expect(screen.getByText('Tue 12 Jan')).toBeOnTheScreen();
});

test("a time zone that is a day behind does not offer Monday's completed session again", async () => {
  const context = await renderApp({ scenario: 'done-today', timestamp: '2027-01-11T02:00:00Z' });

  context.clock.timeZone = 'America/Los_Angeles';
  await emitLifecycleEvent(context, 'foreground');

  expect(screen.getByText('Sun 10 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Next · Wed 13 Jan · 9 min')).toBeOnTheScreen();
});

test('a clock that is set to months before the plan still shows Today', async () => {
  const context = await renderApp();

  await resumeOnDate(context, '2026-06-01');

  expect(screen.getByText('Mon 1 Jun')).toBeOnTheScreen();
});
