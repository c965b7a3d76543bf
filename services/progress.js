import { selectBaselineTests } from '../database/baselineTests';
import { selectCheckInDates } from '../database/checkIns';
import { selectEntries } from '../database/history';
import {
  selectCheckInSeries,
  selectLatestProtocolId,
  selectRecordedDateRange,
  selectSessionSeries,
} from '../database/trends';
import { selectTweaksBetween } from '../database/tweaks';
import { addDays, getLaterDate } from '../domain/dates';
import { listMonthDates } from '../domain/months';
import { evaluateTrainingDay } from '../domain/trainingDays';
import { readPersonalBests } from './steps/personalBests';
import { readTrainingLog } from './steps/trainingLog';

const DAY_COUNTS_BY_RANGE = { fourWeeks: 28, threeMonths: 92, allTime: null };

export const PROGRESS_RANGE_IDS = Object.keys(DAY_COUNTS_BY_RANGE);

/** The range starts no earlier than the first record, so that a short history fills its charts. */
async function readDateRange(connection, rangeId, currentDate) {
  const recordedRange = await selectRecordedDateRange(connection);
  // Travel across time zones can leave a record dated after `currentDate`.
  const endDate = getLaterDate(currentDate, recordedRange.endDate);
  const dayCount = DAY_COUNTS_BY_RANGE[rangeId];
  const firstDate = recordedRange.startDate;
  const startDate =
    dayCount === null ? firstDate : getLaterDate(firstDate, addDays(currentDate, 1 - dayCount));
  return { startDate, endDate, hasEarlierRecords: firstDate < startDate };
}

/** Returns the `baselineTests` of a `dateRange`, and the last test before it. */
export function loadProgressOverview({ database, clock }, { rangeId }) {
  return database.read(async (connection) => {
    const dateRange = await readDateRange(connection, rangeId, clock.getLocalDate());
    const baselineTests = await selectBaselineTests(connection);
    return {
      dateRange,
      baselineTests: baselineTests.filter(({ localDate }) => localDate >= dateRange.startDate),
      precedingTest: baselineTests.findLast(({ localDate }) => localDate < dateRange.startDate),
    };
  });
}

/** Returns `{ dateRange, checkIns }` for the `dateRange` of `loadProgressOverview`. */
export async function loadReadinessTrend({ database }, { dateRange }) {
  const checkIns = await database.read((connection) => selectCheckInSeries(connection, dateRange));
  return { dateRange, checkIns };
}

/**
 * Returns `{ protocolId, dateRange, sessions, tweakPeriods }`, or null before the first session. A
 * null `protocolId` stands for the protocol that was trained last.
 */
export function loadProtocolTrend({ database, clock }, parameters) {
  return database.read(async (connection) => {
    const latestProtocolId = await selectLatestProtocolId(connection);
    if (latestProtocolId === null) return null;

    const protocolId = parameters.protocolId ?? latestProtocolId;
    const dateRange = await readDateRange(connection, parameters.rangeId, clock.getLocalDate());
    const tweaks = await selectTweaksBetween(connection, dateRange);
    return {
      protocolId,
      dateRange,
      sessions: await selectSessionSeries(connection, protocolId, dateRange),
      tweakPeriods: tweaks.map(({ startedOn, resolvedOn }) => ({
        startDate: startedOn,
        endDate: resolvedOn ?? dateRange.endDate,
      })),
    };
  });
}

/** Returns `{ overview, trend }` together, so that their charts draw in one render. */
export async function loadUpperCharts(context, parameters) {
  return {
    overview: await loadProgressOverview(context, parameters),
    trend: await loadProtocolTrend(context, parameters),
  };
}

/**
 * Returns `{ monthStart, days, hasPreviousMonth, hasNextMonth }`. Each day is `{ date, status,
 * protocolId, hasCheckIn }`, with the protocol that was trained last on it, or else the planned one.
 * `status` is that of `evaluateTrainingDay`.
 */
export function loadCalendarMonth({ database, clock }, { monthStart }) {
  const currentDate = clock.getLocalDate();
  const dates = listMonthDates(monthStart);
  const dateRange = { startDate: monthStart, endDate: dates.at(-1) };

  return database.read(async (connection) => {
    const recordedRange = await selectRecordedDateRange(connection);
    const trainingLog = await readTrainingLog(connection, dateRange);
    const checkInDates = new Set(await selectCheckInDates(connection, dateRange));
    const sessionEntries = await selectEntries(connection, 'session', dateRange);
    const completedEntries = sessionEntries.filter(({ record }) => record.status === 'completed');

    const days = dates.map((date) => {
      const { status, plannedProtocolId } = evaluateTrainingDay(trainingLog, { date, currentDate });
      const session = completedEntries.find((entry) => entry.date === date)?.record;
      const protocolId = session?.protocolId ?? plannedProtocolId;
      return { date, status, protocolId, hasCheckIn: checkInDates.has(date) };
    });
    return {
      monthStart,
      days,
      hasPreviousMonth: recordedRange.startDate < monthStart,
      hasNextMonth: dateRange.endDate < currentDate,
    };
  });
}

export function loadPersonalBests({ database }) {
  return database.read(readPersonalBests);
}
