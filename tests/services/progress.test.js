import { runSession, shiftContext } from '../../dev/scenarios/actions';
import { saveCheckIn } from '../../services/checkIns';
import {
  loadCalendarMonth,
  loadProgressOverview,
  loadProtocolTrend,
  loadReadinessTrend,
} from '../../services/progress';
import { createTestContext } from '../helpers/testContext';

const RATINGS = { soreness: 1, sleep: 4, energy: 4 };
const LATEST_PROTOCOL = { rangeId: 'allTime', protocolId: null };

describe('loadProgressOverview', () => {
  test.each([
    ['fourWeeks', '2026-12-15'],
    ['threeMonths', '2026-10-12'],
    ['allTime', '2026-01-11'],
  ])('the range %s starts on %s', async (rangeId, startDate) => {
    const context = await createTestContext({ scenario: 'one-year' });

    const { dateRange } = await loadProgressOverview(context, { rangeId });

    expect(dateRange).toMatchObject({ startDate, endDate: '2027-01-11' });
  });

  test('starts a range no earlier than the first record', async () => {
    const context = await createTestContext();

    const { dateRange } = await loadProgressOverview(context, { rangeId: 'threeMonths' });

    expect(dateRange.startDate).toBe('2027-01-09');
  });

  test('includes the first day of a range and not the day before', async () => {
    const context = await createTestContext();
    await saveCheckIn(context, { ...RATINGS, date: '2026-12-14' });
    await saveCheckIn(context, { ...RATINGS, date: '2026-12-15' });
    const overview = await loadProgressOverview(context, { rangeId: 'fourWeeks' });

    const { checkIns } = await loadReadinessTrend(context, overview);

    expect(checkIns).toMatchObject([{ date: '2026-12-15' }]);
  });

  test('includes a record that a change of time zone left in the future, in date order', async () => {
    const context = await createTestContext();
    await saveCheckIn(shiftContext(context, 1), RATINGS);
    await saveCheckIn(context, RATINGS);
    const overview = await loadProgressOverview(context, { rangeId: 'fourWeeks' });

    const { checkIns } = await loadReadinessTrend(context, overview);

    expect(checkIns).toMatchObject([{ date: '2027-01-11' }, { date: '2027-01-12' }]);
  });

  test('returns the last test before the range separately', async () => {
    const context = await createTestContext({ scenario: 'plateau' });

    const overview = await loadProgressOverview(context, { rangeId: 'fourWeeks' });

    expect(overview).toMatchObject({
      baselineTests: [],
      precedingTest: { localDate: '2026-12-12' },
    });
  });
});

describe('loadProtocolTrend', () => {
  test.each(['training-day', 'interrupted-session'])(
    'is null in %s, where no session has ended',
    async (scenario) => {
      const context = await createTestContext({ scenario });

      expect(await loadProtocolTrend(context, LATEST_PROTOCOL)).toBeNull();
    },
  );

  test('defaults to the sessions of the protocol that was trained last', async () => {
    const context = await createTestContext({ scenario: 'done-today' });
    await runSession(context, { protocolId: 'capacity', rpe: 5 });

    const trend = await loadProtocolTrend(context, LATEST_PROTOCOL);

    expect(trend).toMatchObject({ protocolId: 'capacity', sessions: [{ actualLoadKg: 33.5 }] });
  });

  test('gives each session the readiness of its day', async () => {
    const context = await createTestContext({ scenario: 'day-off' });
    await saveCheckIn(context, RATINGS);
    await runSession(context, { protocolId: 'max', rpe: 8 });

    const { sessions } = await loadProtocolTrend(context, LATEST_PROTOCOL);

    expect(sessions.map(({ readiness }) => readiness)).toEqual([null, 83]);
  });

  test('extends the period of an active tweak to today', async () => {
    const context = await createTestContext({ scenario: 'active-tweak' });
    await runSession(context, { protocolId: 'capacity', rpe: 5 });

    const { tweakPeriods } = await loadProtocolTrend(context, LATEST_PROTOCOL);

    expect(tweakPeriods).toEqual([{ startDate: '2027-01-09', endDate: '2027-01-11' }]);
  });
});

describe('loadCalendarMonth', () => {
  test('names the protocol that was trained, not the one that was planned', async () => {
    const context = await createTestContext();
    await runSession(context, { protocolId: 'capacity', rpe: 5 });

    const { days } = await loadCalendarMonth(context, { monthStart: '2027-01-01' });

    expect(days[10]).toMatchObject({ status: 'trained', protocolId: 'capacity' });
  });

  test('does not count a session that ended early as trained', async () => {
    const context = await createTestContext();
    await runSession(context, { protocolId: 'capacity', completedSets: 1 });

    const { days } = await loadCalendarMonth(context, { monthStart: '2027-01-01' });

    expect(days[10]).toMatchObject({ status: 'planned', protocolId: 'max' });
  });
});
