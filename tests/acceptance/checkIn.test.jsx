import { screen } from '@testing-library/react-native';
import { submitCheckIn } from '../helpers/checkInSteps';
import { relaunchApp, renderApp } from '../helpers/renderApp';
import { readRecords } from '../helpers/testContext';

const LOWEST_RATINGS = { soreness: 5, sleep: 1, energy: 1 };

async function launchOnDate(context, localDate) {
  jest.setSystemTime(Date.parse(`${localDate}T09:00:00Z`));
  await relaunchApp(context);
}

async function checkInMondayToWednesday() {
  const context = await renderApp();
  for (const localDate of ['2027-01-11', '2027-01-12', '2027-01-13']) {
    await launchOnDate(context, localDate);
    await submitCheckIn({ soreness: 1, sleep: 4, energy: 4 });
  }
  return context;
}

test('check 7: soreness 5, sleep 1 and energy 1 give readiness 0', async () => {
  const context = await renderApp();

  await submitCheckIn(LOWEST_RATINGS);

  expect(screen.getByLabelText('Readiness 0 out of 100')).toBeOnTheScreen();
  expect((await readRecords(context)).CheckIn).toMatchObject([{ readiness: 0 }]);
});

test('check 7: readiness 0 shows the rest card', async () => {
  await renderApp();

  await submitCheckIn(LOWEST_RATINGS);

  expect(screen.getByRole('heading', { name: 'Rest today' })).toBeOnTheScreen();
});

test('check 7: readiness 0 hides Max Strength', async () => {
  await renderApp();

  await submitCheckIn(LOWEST_RATINGS);

  expect(screen.queryByText(/Max/)).toBeNull();
  expect(screen.queryByLabelText(/Max/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('check 9: three check-ins still show a streak of 3 on the next day', async () => {
  const context = await checkInMondayToWednesday();

  await launchOnDate(context, '2027-01-14');

  expect(screen.getByLabelText('Check-in streak: 3')).toBeOnTheScreen();
});

test('check 9: three check-ins and one missed day show a streak of 0', async () => {
  const context = await checkInMondayToWednesday();

  await launchOnDate(context, '2027-01-15');

  expect(screen.getByLabelText('Check-in streak: 0')).toBeOnTheScreen();
});
