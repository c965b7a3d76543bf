import { selectBaselineTestDates } from '../../database/baselineTests';
import { selectCheckIn, selectLowReadinessDates } from '../../database/checkIns';
import { selectPlansFrom } from '../../database/plans';
import { selectSessionMovesFrom } from '../../database/sessionMoves';
import { selectCompletedSessionDates } from '../../database/sessions';
import { selectActiveTweaks, selectTweaksBetween } from '../../database/tweaks';
import { getRestRecommendation } from '../../domain/readiness';

/** Returns the schedule of domain/schedule.js, valid from `startDate` on. */
export async function readSchedule(connection, startDate) {
  return {
    plans: await selectPlansFrom(connection, startDate),
    moves: await selectSessionMovesFrom(connection, startDate),
  };
}

/** Returns the training log of domain/trainingDays.js for `{ startDate, endDate }`. */
export async function readTrainingLog(connection, dateRange) {
  return {
    schedule: await readSchedule(connection, dateRange.startDate),
    completedDates: new Set(await selectCompletedSessionDates(connection, dateRange)),
    testDates: new Set(await selectBaselineTestDates(connection, dateRange)),
    lowReadinessDates: new Set(await selectLowReadinessDates(connection, dateRange)),
    tweaks: await selectTweaksBetween(connection, dateRange),
  };
}

/** Returns `{ checkIn, activeTweaks, restRecommendation }`. */
export async function readReadiness(connection, currentDate) {
  const checkIn = await selectCheckIn(connection, currentDate);
  const activeTweaks = await selectActiveTweaks(connection);
  const restRecommendation = getRestRecommendation({ checkIn, activeTweaks });
  return { checkIn, activeTweaks, restRecommendation };
}
