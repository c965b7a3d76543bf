import { screen } from '@testing-library/react-native';
import { saveCheckIn } from '../../services/checkIns';
import { selectRatings } from '../helpers/checkInSteps';
import { doublePressButton, launchApp, pressButton } from '../helpers/renderApp';
import { createTestContext, failWrites, readRecords } from '../helpers/testContext';

async function openPastCheckIn() {
  const context = await createTestContext();
  await saveCheckIn(context, { date: '2027-01-10', soreness: 4, sleep: 3, energy: 2 });
  await launchApp(context);
  await pressButton('History');
  await pressButton(/^Check-in\. Yesterday/);
  return context;
}

test('shows the score and the ratings', async () => {
  await openPastCheckIn();

  expect(screen.getByLabelText('Readiness 33 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Soreness: 4 of 5')).toBeOnTheScreen();
});

test('an edit shows on the detail of the same date', async () => {
  await openPastCheckIn();
  await pressButton('Edit check-in');
  await selectRatings({ energy: 5 });

  await pressButton('Save check-in');

  expect(screen.getByText('Sun 10 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Energy: 5 of 5')).toBeOnTheScreen();
});

test('editing a past check-in does not ask about a new tweak', async () => {
  await openPastCheckIn();

  await pressButton('Edit check-in');

  expect(screen.queryByRole('switch')).toBeNull();
});

test('a cancelled delete keeps the check-in', async () => {
  const context = await openPastCheckIn();
  await pressButton('Delete check-in');

  await pressButton('Cancel');

  expect((await readRecords(context)).CheckIn).toHaveLength(1);
});

test('a confirmed delete recomputes the check-in streak', async () => {
  await openPastCheckIn();
  await pressButton('Delete check-in');

  await pressButton('Delete');
  await pressButton('Back');

  expect(screen.getByLabelText('Check-in streak: 0')).toBeOnTheScreen();
});

test('a double tap on Delete goes back one screen', async () => {
  await openPastCheckIn();
  await pressButton('Delete check-in');

  await doublePressButton('Delete');

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('a failed delete shows an error and keeps the check-in', async () => {
  const context = await openPastCheckIn();
  await pressButton('Delete check-in');
  failWrites(context);

  await pressButton('Delete');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect((await readRecords(context)).CheckIn).toHaveLength(1);
});
