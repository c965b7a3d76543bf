import { screen } from '@testing-library/react-native';
import { runSession, SAMPLE_BASELINE } from '../../dev/scenarios/actions';
import { saveBaselineTest } from '../../services/baseline';
import { saveProfile } from '../../services/profile';
import { getChartSelection, stepChart, tapChart } from '../helpers/chartActions';
import { openScreenFromToday } from '../helpers/openScreen';
import { pressButton, pressControl, renderApp } from '../helpers/renderApp';

const BASELINE_CHART = 'Baseline strength';
const LOAD_CHART = 'Max Strength: Load';

function openProgress(scenario, storeRecords) {
  return openScreenFromToday('Progress', { scenario, storeRecords });
}

describe('the baseline chart', () => {
  test('asks for sessions until one exists', async () => {
    await openProgress('new-plan');

    expect(screen.getByText('Complete sessions to see trends.')).toBeOnTheScreen();
  });

  test('a tap anywhere selects the only baseline', async () => {
    await openProgress('new-plan');

    tapChart(BASELINE_CHART, { x: 0, y: 0 });

    expect(getChartSelection(BASELINE_CHART)).toBe(
      'Today · 120%. 84.0 kg total (+14 kg added) · 20 mm',
    );
  });

  test('shows the gain since the test before the period', async () => {
    await openProgress('plateau', (context) =>
      saveBaselineTest(context, { ...SAMPLE_BASELINE, maxAddedKg: 21 }),
    );

    await pressControl('radio', '4 weeks');

    expect(screen.getByLabelText('Change over this period: +10')).toBeOnTheScreen();
  });

  test('does not compare tests on different edges', async () => {
    await openProgress('layoff', (context) =>
      saveBaselineTest(context, { ...SAMPLE_BASELINE, edgeMm: 30, maxAddedKg: 21 }),
    );

    expect(screen.getByText(/^Tests on different edges do not compare/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Change over this period/)).toBeNull();
  });

  test('"Show all time" reveals a test from before the period', async () => {
    await openProgress('plateau');
    await pressControl('radio', '4 weeks');

    await pressButton('Show all time');

    expect(getChartSelection(BASELINE_CHART)).toMatch(/^Sat 12 Dec 2026/);
  });
});

describe('the protocol chart', () => {
  test('shows the values of the latest session at first', async () => {
    await openProgress('done-today');

    expect(getChartSelection(LOAD_CHART)).toBe(
      'Today · 67.0 kg. 5 × 10 s · 20 mm · −3 kg assisted\n0:50 on the edge · RPE 6 · Readiness 83',
    );
  });

  test('a tap shows the values of the nearest session', async () => {
    await openProgress('plateau');

    tapChart(LOAD_CHART, { x: 110, y: 5 });

    expect(screen.getByText('Mon 21 Dec 2026 · 67.0 kg')).toBeOnTheScreen();
  });

  test.each([
    ['decrement', /^Mon 28 Dec 2026/],
    ['increment', /^Mon 4 Jan/],
  ])(
    'the screen reader action %s from the last session selects %s',
    async (actionName, expectedText) => {
      await openProgress('plateau');

      stepChart(LOAD_CHART, actionName);

      expect(getChartSelection(LOAD_CHART)).toMatch(expectedText);
    },
  );

  test('a tap reaches the earlier of two equal loads on one day', async () => {
    await openProgress('done-today', (context) =>
      runSession(context, { protocolId: 'max', rpe: 9, actualLoadKg: 67 }),
    );

    tapChart(LOAD_CHART, { x: 290 });

    expect(getChartSelection(LOAD_CHART)).toContain('RPE 6');
  });

  test.each([
    ['Load', 'Today · 64.0 kg'],
    ['Volume', 'Today · 0:30 on the edge'],
    ['RPE', 'Today · RPE 0'],
  ])('%s shows what was really done', async (metricName, expectedText) => {
    await openProgress('training-day', (context) =>
      runSession(context, { protocolId: 'max', rpe: 0, actualLoadKg: 64, missedHangs: 2 }),
    );

    await pressControl('radio', new RegExp(`^${metricName}`));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('plots RPE against the target of the selected protocol', async () => {
    await openProgress('one-month');
    await pressControl('radio', 'Capacity');

    await pressControl('radio', /^RPE/);

    expect(screen.getByText('Target 6')).toBeOnTheScreen();
  });

  test('has no RPE point for an unrated session', async () => {
    await openProgress('rpe-pending');

    await pressControl('radio', 'RPE');

    expect(screen.getByText('No rated Power Endurance sessions in this period.')).toBeOnTheScreen();
  });

  test('has no load point for a session without a completed hang', async () => {
    await openProgress('training-day', (context) =>
      runSession(context, { protocolId: 'max', completedSets: 0 }),
    );

    expect(screen.getByText('No Max Strength hangs in this period.')).toBeOnTheScreen();
  });

  test('marks a tweak period on the load chart', async () => {
    await openProgress('resolved-tweak');

    expect(screen.getByText('Tweak active')).toBeOnTheScreen();
  });

  test('shows loads in pounds', async () => {
    await openProgress('day-off', async (context) => {
      await runSession(context, { protocolId: 'max', rpe: 8, actualLoadKg: 69 });
      await saveProfile(context, { units: 'lb' });
    });

    expect(screen.getByText('Today · 152.1 lb')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change over this period: +4.4 lb')).toBeOnTheScreen();
  });
});

describe('the readiness chart', () => {
  test('counts the days under the rest threshold', async () => {
    await openProgress('low-readiness');

    expect(screen.getByText('1 low day')).toBeOnTheScreen();
  });

  test('leads to the check-in while it has no point', async () => {
    await openProgress('day-off');

    await pressButton('Check in now');

    expect(screen.getByRole('button', { name: 'Save check-in' })).toBeOnTheScreen();
  });

  test('a tap on ten averaged years selects one real day', async () => {
    await openProgress('ten-years');
    await pressControl('radio', 'All time');

    tapChart('Readiness', { x: 0 });

    expect(getChartSelection('Readiness')).toMatch(/ 2017 · Readiness \d+\. Soreness \d/);
  });
});

test.each([
  [/^Sat 9 Jan · 120%/, 'heading', 'Baseline test'],
  [/^Today · 67.0 kg/, 'button', 'Delete session'],
  [/^Today · Readiness 83/, 'button', 'Delete check-in'],
])('the selected values %s open their record', async (buttonName, role, expectedName) => {
  await openProgress('done-today');

  await pressButton(buttonName);

  expect(screen.getByRole(role, { name: expectedName })).toBeOnTheScreen();
});

test('a session that is deleted from its detail leaves the chart', async () => {
  await openProgress('plateau');
  await pressButton(/^Mon 4 Jan · 67.0 kg/);

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(getChartSelection(LOAD_CHART)).toMatch(/^Mon 28 Dec 2026/);
});

test('Retry loads the charts after a failed read', async () => {
  const context = await renderApp({ scenario: 'done-today' });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  context.sqlite.failStatements((sql) => sql.includes('LEFT JOIN CheckIn'));
  await pressButton('Progress');
  context.sqlite.failStatements(() => false);

  await pressButton('Retry');

  expect(screen.getByText('Today · 67.0 kg')).toBeOnTheScreen();
});
