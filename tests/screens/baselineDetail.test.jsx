import { screen } from '@testing-library/react-native';
import { saveBaselineTest } from '../../services/baseline';
import { doublePressButton, launchApp, pressButton } from '../helpers/renderApp';
import { createTestContext, failWrites, readRecords } from '../helpers/testContext';

const ACTIVE_TEST_ROW = /^Baseline test\. Today/;
const REPLACED_TEST_ROW = /^Baseline test\. Sat 9 Jan/;

async function renderDetail(rowName) {
  const context = await createTestContext();
  await saveBaselineTest(context, { edgeMm: 20, maxAddedKg: 21, repeaterReps: 14 });
  await launchApp(context);
  await pressButton('History');
  await pressButton(rowName);
  return context;
}

test('shows the values of the test', async () => {
  await renderDetail(REPLACED_TEST_ROW);

  expect(screen.getByLabelText('Best hang: +14 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total load: 84.0 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Repeater reps: 14')).toBeOnTheScreen();
});

test('compares a test with the one before it', async () => {
  await renderDetail(ACTIVE_TEST_ROW);

  expect(screen.getByLabelText('Of body weight: from 120% to 130%')).toBeOnTheScreen();
});

test('the test of the active plan has no Delete', async () => {
  await renderDetail(ACTIVE_TEST_ROW);

  expect(screen.queryByRole('button', { name: 'Delete this test' })).toBeNull();
});

test.each([
  ['Delete', 1],
  ['Cancel', 2],
])('%s on the confirmation leaves %i of 2 tests', async (choice, expectedCount) => {
  const context = await renderDetail(REPLACED_TEST_ROW);
  await pressButton('Delete this test');

  await pressButton(choice);

  expect((await readRecords(context)).BaselineTest).toHaveLength(expectedCount);
});

test('a double tap on Delete goes back one screen', async () => {
  await renderDetail(REPLACED_TEST_ROW);
  await pressButton('Delete this test');

  await doublePressButton('Delete');

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('a failed delete shows an error', async () => {
  const context = await renderDetail(REPLACED_TEST_ROW);
  await pressButton('Delete this test');
  failWrites(context);

  await pressButton('Delete');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
