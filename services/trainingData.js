import { selectActiveBaselineTest } from '../database/baselineTests';
import { selectActivePlan } from '../database/plans';
import { selectProfile } from '../database/profile';
import { selectProtocolStates } from '../database/protocolStates';
import { selectLatestSession, selectSessionsFrom } from '../database/sessions';
import { createDailyPlan } from '../domain/dailyPlan';
import { addDays, DAYS_PER_WEEK, getLaterDate, getWeekStart, listDates } from '../domain/dates';
import { isHardProtocol } from '../domain/schedule';
import { selectSuggestion } from '../domain/suggestions';
import { evaluateTrainingDay } from '../domain/trainingDays';
import { readSessionOutcome, readUnratedSession } from './steps/protocolUpdates';
import { readCheckInStreak, readTrainingStreak } from './steps/streaks';
import { readSuggestionFacts } from './steps/suggestionFacts';
import { readReadiness, readTrainingLog } from './steps/trainingLog';

async function readWeek(connection, { currentDate, baseline }) {
  const weekDates = listDates(getWeekStart(currentDate), DAYS_PER_WEEK);
  // The range includes the Sunday before, which can be a hard day that precedes Monday.
  const startDate = addDays(weekDates[0], -1);
  const trainingLog = await readTrainingLog(connection, { startDate, endDate: weekDates.at(-1) });
  const sessions = await selectSessionsFrom(connection, startDate);

  const completedSessions = sessions.filter(({ status }) => status === 'completed');
  const findCompletedSession = (date) =>
    completedSessions.findLast(({ localDate }) => localDate === date) ?? null;
  const hardSessionDates = sessions
    .filter(({ protocolId, completedSets }) => isHardProtocol(protocolId) && completedSets > 0)
    .map((session) => session.localDate);

  return {
    calendar: {
      schedule: trainingLog.schedule,
      currentDate,
      completedDates: completedSessions.map((session) => session.localDate),
      testDate: baseline.localDate,
      lastHardDate: hardSessionDates.reduce(getLaterDate, baseline.localDate),
    },
    weekDays: weekDates.map((date) => ({
      ...evaluateTrainingDay(trainingLog, { date, currentDate }),
      completedSession: findCompletedSession(date),
    })),
    completedSession: findCompletedSession(currentDate),
  };
}

async function readInterruption(connection) {
  const session = await selectLatestSession(connection);
  if (!session?.hasInterruptionNotice) return null;
  return { session, ...(await readSessionOutcome(connection, session)) };
}

/** The step behind `loadTrainingData`, for use inside a transaction. */
export async function readTrainingData(connection, currentDate) {
  const profile = await selectProfile(connection);
  const baseline = await selectActiveBaselineTest(connection);
  if (baseline === null) return { currentDate, profile, baseline };

  const readiness = await readReadiness(connection, currentDate);
  const week = await readWeek(connection, { currentDate, baseline });
  const trainingData = {
    currentDate,
    profile,
    baseline,
    ...readiness,
    ...week,
    plan: await selectActivePlan(connection),
    protocolStates: await selectProtocolStates(connection),
    trainingStreak: await readTrainingStreak(connection, currentDate),
    checkInStreak: await readCheckInStreak(connection, currentDate),
    unratedSession: await readUnratedSession(connection),
    interruption: await readInterruption(connection),
    dailyPlan: createDailyPlan({ ...readiness, calendar: week.calendar }),
  };
  const suggestion = selectSuggestion(await readSuggestionFacts(connection, trainingData));
  return { ...trainingData, suggestion };
}

/**
 * Loads what Today and the navigation gates need. Before the first baseline test it has only
 * `currentDate`, `profile` (null before onboarding) and a null `baseline`.
 */
export function loadTrainingData({ database, clock }) {
  return database.read((connection) => readTrainingData(connection, clock.getLocalDate()));
}
