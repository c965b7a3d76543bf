// Streaks are derived on every refresh. Each reads a window of recent days and widens it only while
// the streak fills it, so the cost follows the streak's length and not the size of the history.

import { selectCheckInDates } from '../../database/checkIns';
import { addDays } from '../../domain/dates';
import { calculateCheckInStreak, calculateTrainingStreak } from '../../domain/streaks';
import { readTrainingLog } from './trainingLog';

const INITIAL_WINDOW_DAYS = 64;
const WINDOW_GROWTH_FACTOR = 8;

export async function readCheckInStreak(connection, currentDate) {
  for (let dayCount = INITIAL_WINDOW_DAYS; ; dayCount *= WINDOW_GROWTH_FACTOR) {
    const startDate = addDays(currentDate, -dayCount);
    const checkInDates = await selectCheckInDates(connection, { startDate, endDate: currentDate });
    const streak = calculateCheckInStreak({ checkInDates, currentDate });
    if (streak < dayCount) return streak;
  }
}

export async function readTrainingStreak(connection, currentDate) {
  for (let dayCount = INITIAL_WINDOW_DAYS; ; dayCount *= WINDOW_GROWTH_FACTOR) {
    const startDate = addDays(currentDate, -dayCount);
    const trainingLog = await readTrainingLog(connection, { startDate, endDate: currentDate });
    const { streak, hasMissedDay } = calculateTrainingStreak({
      trainingLog,
      startDate,
      currentDate,
    });
    const includesFirstPlan = trainingLog.schedule.plans.every((plan) => plan.startsOn > startDate);
    if (hasMissedDay || includesFirstPlan) return streak;
  }
}
