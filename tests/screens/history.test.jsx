import { fireEvent, screen } from '@testing-library/react-native';
import { logSampleTweak, runSession, shiftContext } from '../../dev/scenarios/actions';
import { saveCheckIn } from '../../services/checkIns';
import { saveProfile } from '../../services/profile';
import { selectRatings } from '../helpers/checkInSteps';
import { openScreenFromToday } from '../helpers/openScreen';
import { advanceTime, pressAndroidBack, pressButton, pressControl } from '../helpers/renderApp';

// The height that tests/helpers/setupRendering.js gives every list item.
const ROW_HEIGHT = 80;
const ROW_NAME = /^(Max Strength|Check-in|Left ring finger, A2|Baseline test)\./;

function openHistory(scenario, storeRecords) {
  return openScreenFromToday('History', { scenario, storeRecords });
}

function getRows() {
  return screen.getAllByRole('button', { name: ROW_NAME });
}

async function scrollToRow(rowIndex) {
  fireEvent.scroll(getRows()[0], {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });
  await advanceTime(200);
}

describe('a row', () => {
  test.each([
    ['done-today', 'Max Strength. Today. 5 × 10 s at 67.0 kg total · Load went up. RPE 6'],
    ['day-off', 'Max Strength. Yesterday. 5 × 10 s at 67.0 kg total · No change. RPE 8'],
    [
      'interrupted-session',
      'Max Strength. Today. 2 of 5 sets at 67.0 kg total · Load came down. No RPE',
    ],
    ['done-today', 'Check-in. Today. Soreness 1 · Sleep 4 · Energy 4. Readiness 83'],
    ['active-tweak', 'Left ring finger, A2. Sat 9 Jan. Active. Pain 5'],
    ['resolved-tweak', 'Left ring finger, A2. Sun 27 Dec 2026. Resolved after 7 days. Pain 5'],
    ['new-plan', 'Baseline test. Today. 84.0 kg total on 20 mm. 120% of body weight'],
  ])('in %s reads "%s"', async (scenario, name) => {
    await openHistory(scenario);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows what was really done', async () => {
    await openHistory('training-day', (context) =>
      runSession(context, { protocolId: 'max', rpe: 8, actualLoadKg: 64, missedHangs: 2 }),
    );

    expect(
      screen.getByText('5 × 10 s at 64.0 kg total · 2 missed hangs · No change'),
    ).toBeOnTheScreen();
  });

  test('says that a session overrode a rest recommendation', async () => {
    await openHistory('low-readiness', (context) =>
      runSession(context, { protocolId: 'capacity', rpe: 6 }),
    );

    expect(screen.getByText(/Trained on a rest day$/)).toBeOnTheScreen();
  });

  test('shows its load in pounds', async () => {
    await openHistory('day-off', (context) => saveProfile(context, { units: 'lb' }));

    expect(screen.getByText('5 × 10 s at 147.7 lb total · No change')).toBeOnTheScreen();
  });

  test.each([
    [/^Max Strength/, 'button', 'Delete session'],
    [/^Check-in/, 'button', 'Delete check-in'],
    [/^Left ring finger/, 'button', 'Delete tweak'],
    [/^Baseline test/, 'heading', 'Baseline test'],
  ])('named %s opens its detail', async (rowName, role, expectedName) => {
    await openHistory('done-today', logSampleTweak);

    await pressButton(rowName);

    expect(screen.getByRole(role, { name: expectedName })).toBeOnTheScreen();
  });

  test('shows an edit on return', async () => {
    await openHistory('done-today');
    await pressButton(/^Check-in/);
    await pressButton('Edit check-in');
    await selectRatings({ sleep: 2 });
    await pressButton('Save check-in');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: /^Check-in.*Sleep 2/ })).toBeOnTheScreen();
  });
});

test('the records of one day share a heading', async () => {
  await openHistory('done-today');

  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
});

test.each([
  ['Sessions', ['Max Strength', 'Baseline test']],
  ['Check-ins', ['Check-in']],
  ['Tweaks', ['Left ring finger, A2']],
])('the filter %s lists %j', async (filterName, expectedTitles) => {
  await openHistory('done-today', logSampleTweak);

  await pressControl('radio', filterName);

  expect(getRows().map((row) => row.props.accessibilityLabel.split('.')[0])).toEqual(
    expectedTitles,
  );
});

test.each([
  ['Sessions', 'See my next session', 'Start'],
  ['Check-ins', 'Check in now', 'Save check-in'],
  ['Tweaks', 'Log a tweak', 'Save tweak'],
])('the empty list of %s offers "%s"', async (filterName, actionName, expectedButtonName) => {
  await openHistory('training-day');
  await pressControl('radio', filterName);

  await pressButton(actionName);

  expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
});

describe('with two pages of check-ins', () => {
  const SECOND_PAGE_ROW = /^Check-in\. Thu 3 Dec 2026/;

  function openLongHistory() {
    return openHistory('training-day', async (context) => {
      for (let ageDays = 0; ageDays < 50; ageDays += 1) {
        await saveCheckIn(shiftContext(context, -ageDays), { soreness: 1, sleep: 4, energy: 4 });
      }
    });
  }

  test('scrolling to the end loads older days', async () => {
    await openLongHistory();

    await scrollToRow(20);
    await scrollToRow(36);

    expect(screen.getByRole('button', { name: SECOND_PAGE_ROW })).toBeOnTheScreen();
  });

  test('a delete on the second page leaves the list at that position', async () => {
    await openLongHistory();
    await scrollToRow(20);
    await scrollToRow(36);

    await pressButton(SECOND_PAGE_ROW);
    await pressButton('Delete check-in');
    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: SECOND_PAGE_ROW })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Wed 2 Dec 2026' })).toBeOnTheScreen();
  });

  test('Retry loads a page that failed', async () => {
    const context = await openLongHistory();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    context.sqlite.failStatements(() => true);
    await scrollToRow(20);
    context.sqlite.failStatements(() => false);

    await pressButton('Retry');
    await scrollToRow(36);

    expect(screen.getByRole('button', { name: SECOND_PAGE_ROW })).toBeOnTheScreen();
  });
});
