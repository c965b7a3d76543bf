import {
  logSampleTweak,
  runSession,
  SAMPLE_BASELINE,
  shiftContext,
} from '../../dev/scenarios/actions';
import { saveBaselineTest } from '../../services/baseline';
import { revertSessionChange } from '../../services/adjustments';
import { saveCheckIn } from '../../services/checkIns';
import { HISTORY_FILTERS, loadHistoryPage } from '../../services/history';
import { beginSession } from '../../services/sessions';
import { recordQueryPlans } from '../helpers/queryPlans';
import { createTestContext, readRecords } from '../helpers/testContext';

async function saveDailyCheckIns(context, dayCount) {
  for (let ageDays = 0; ageDays < dayCount; ageDays += 1) {
    await saveCheckIn(shiftContext(context, -ageDays), { soreness: 1, sleep: 4, energy: 4 });
  }
}

async function listKinds(context, filter) {
  const { entries } = await loadHistoryPage(context, { filter });
  return entries.map(({ kind }) => kind);
}

async function loadAllEntries(context) {
  let page = await loadHistoryPage(context, { filter: 'all' });
  const entries = [...page.entries];
  while (page.nextEndDate !== null) {
    page = await loadHistoryPage(context, { filter: 'all', endDate: page.nextEndDate });
    entries.push(...page.entries);
  }
  return entries;
}

test.each([
  ['all', ['session', 'tweak', 'checkIn', 'baseline']],
  ['sessions', ['session', 'baseline']],
  ['checkIns', ['checkIn']],
  ['tweaks', ['tweak']],
])('the filter %s lists %j', async (filter, expectedKinds) => {
  const context = await createTestContext({ scenario: 'done-today' });
  await logSampleTweak(context);

  expect(await listKinds(context, filter)).toEqual(expectedKinds);
});

test('orders the sessions and tests of one day by time, newest first', async () => {
  const context = await createTestContext({ scenario: 'done-today' });
  jest.advanceTimersByTime(60_000);
  await saveBaselineTest(context, SAMPLE_BASELINE);
  jest.advanceTimersByTime(60_000);
  await runSession(context, { protocolId: 'capacity', rpe: 6 });

  expect(await listKinds(context, 'sessions')).toEqual([
    'session',
    'baseline',
    'session',
    'baseline',
  ]);
});

test('gives a session the change that it made', async () => {
  const context = await createTestContext({ scenario: 'done-today' });

  const { entries } = await loadHistoryPage(context, { filter: 'sessions' });

  expect(entries[0].change).toMatchObject({ variable: 'load', from: 67, to: 69 });
});

test('omits a session that is in progress', async () => {
  const context = await createTestContext();
  await beginSession(context, { protocolId: 'max' });

  expect(await listKinds(context, 'all')).toEqual(['baseline']);
});

test('ends a page after 30 entries', async () => {
  const context = await createTestContext();
  await saveDailyCheckIns(context, 31);

  const page = await loadHistoryPage(context, { filter: 'checkIns' });

  expect(page).toMatchObject({ startDate: '2026-12-13', nextEndDate: '2026-12-12' });
});

test('completes the day that the 30th entry falls in', async () => {
  const context = await createTestContext();
  await saveDailyCheckIns(context, 35);
  const boundaryContext = shiftContext(context, -28);
  await runSession(boundaryContext, { protocolId: 'power', rpe: 8 });
  await runSession(boundaryContext, { protocolId: 'capacity', rpe: 6 });

  const { entries } = await loadHistoryPage(context, { filter: 'all' });

  expect(entries.slice(29)).toMatchObject([
    { date: '2026-12-14', kind: 'session' },
    { date: '2026-12-14', kind: 'session' },
    { date: '2026-12-14', kind: 'checkIn' },
  ]);
});

test.each([
  ['session', 'Session'],
  ['baseline', 'BaselineTest'],
  ['checkIn', 'CheckIn'],
  ['tweak', 'Tweak'],
])('the pages of a year list each %s once, newest first', async (kind, tableName) => {
  const context = await createTestContext({ scenario: 'one-year' });
  const storedRecords = (await readRecords(context))[tableName];

  const entries = await loadAllEntries(context);

  const listedRecords = entries.filter((entry) => entry.kind === kind).map(({ record }) => record);
  expect(listedRecords).toEqual(storedRecords.toReversed());
});

test('reloads more than one page down to a startDate', async () => {
  const context = await createTestContext();
  await saveDailyCheckIns(context, 50);

  const page = await loadHistoryPage(context, { filter: 'checkIns', startDate: '2026-12-01' });

  expect(page.entries).toHaveLength(42);
});

test.each(HISTORY_FILTERS)(
  'the first page of %s scans and sorts no whole table',
  async (filter) => {
    const context = await createTestContext({ scenario: 'one-month' });

    const steps = await recordQueryPlans(context, () => loadHistoryPage(context, { filter }));

    expect(steps.filter((step) => /^SCAN|B-TREE FOR ORDER BY/.test(step))).toEqual([]);
  },
);

test('omits a change that the climber reverted', async () => {
  const context = await createTestContext({ scenario: 'done-today' });
  await revertSessionChange(context, { sessionId: 1 });

  const { entries } = await loadHistoryPage(context, { filter: 'sessions' });

  expect(entries[0]).toMatchObject({ kind: 'session', change: null });
});
