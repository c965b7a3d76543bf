import { screen } from '@testing-library/react-native';
import { selectRatings, submitCheckIn } from '../helpers/checkInSteps';
import {
  advanceTime,
  doublePressButton,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { failWrites, readRecords } from '../helpers/testContext';

const RATINGS = { soreness: 1, sleep: 4, energy: 4 };

async function openCheckIn(ratings, options) {
  const context = await renderApp(options);
  await pressButton('Check in');
  await selectRatings(ratings);
  return context;
}

async function saveCheckInWithNewTweak() {
  await openCheckIn(RATINGS);
  await pressControl('switch', 'New tweak?');
  await pressButton('Save check-in');
}

test('labels both ends of each scale', async () => {
  await openCheckIn({});

  for (const text of ['Not at all', 'Very sore', 'Badly', 'Very well', 'Drained', 'Full']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('has no score until all three questions are answered', async () => {
  await openCheckIn({ soreness: 1, sleep: 4 });

  expect(screen.getByLabelText('No readiness score yet')).toBeOnTheScreen();
});

test('updates the score when an answer changes', async () => {
  await openCheckIn(RATINGS);

  await selectRatings({ sleep: 2 });

  expect(screen.getByLabelText('Readiness 67 out of 100')).toBeOnTheScreen();
});

test('marks each unanswered question and stores nothing', async () => {
  const context = await openCheckIn({ sleep: 4 });

  await pressButton('Save check-in');

  expect(screen.getAllByText('Choose a number from 1 to 5.')).toHaveLength(2);
  expect((await readRecords(context)).CheckIn).toEqual([]);
});

test('saving shows the summary on Today', async () => {
  await renderApp();

  await submitCheckIn(RATINGS);

  expect(screen.getByText('Ready to train')).toBeOnTheScreen();
  expect(screen.getByText('Soreness 1 · Sleep 4 · Energy 4')).toBeOnTheScreen();
});

test('a double tap on Save stores one check-in', async () => {
  const context = await openCheckIn(RATINGS);

  await doublePressButton('Save check-in');

  expect((await readRecords(context)).CheckIn).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a second check-in on a date edits the first', async () => {
  const context = await renderApp({ scenario: 'low-readiness' });
  await pressButton(/^Edit check-in/);
  await selectRatings({ soreness: 1 });

  await pressButton('Save check-in');

  expect((await readRecords(context)).CheckIn).toMatchObject([
    { date: '2027-01-11', soreness: 1, sleep: 3, energy: 2, readiness: 58 },
  ]);
});

test('a failed write shows an error and keeps the answers', async () => {
  const context = await openCheckIn(RATINGS);
  failWrites(context);

  await pressButton('Save check-in');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Sleep 4' })).toBeChecked();
});

test('a form that is open over midnight saves to the new date', async () => {
  const context = await openCheckIn(RATINGS, { timestamp: '2027-01-11T23:59:50Z' });
  await advanceTime(10_000);

  await pressButton('Save check-in');

  expect((await readRecords(context)).CheckIn).toMatchObject([{ date: '2027-01-12' }]);
});

test('the toggle opens tweak entry after saving', async () => {
  await saveCheckInWithNewTweak();

  expect(screen.getByRole('heading', { name: 'New tweak' })).toBeOnTheScreen();
});

test('Back from that tweak entry returns to Today', async () => {
  await saveCheckInWithNewTweak();

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('Back with unsaved answers asks first', async () => {
  await openCheckIn({ sleep: 4 });

  await pressAndroidBack();

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('Back with only the toggle on asks first', async () => {
  await openCheckIn({});
  await pressControl('switch', 'New tweak?');

  await pressAndroidBack();

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('links to the explanation of readiness', async () => {
  await openCheckIn({});

  await pressButton('How readiness works');

  expect(screen.getByRole('heading', { name: 'Readiness' })).toBeOnTheScreen();
});
