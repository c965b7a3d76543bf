import { addDays } from './dates';
import { evaluateTrainingDay } from './trainingDays';

/** Counts consecutive check-in dates up to `currentDate`, which is neutral until it has one. */
export function calculateCheckInStreak({ checkInDates, currentDate }) {
  const dates = new Set(checkInDates);
  let date = dates.has(currentDate) ? currentDate : addDays(currentDate, -1);
  let streak = 0;
  while (dates.has(date)) {
    streak += 1;
    date = addDays(date, -1);
  }
  return streak;
}

/**
 * Counts trained scheduled days from `currentDate` back to the first missed one, and no further
 * than `startDate`. `hasMissedDay` is false when the streak may continue before `startDate`.
 */
export function calculateTrainingStreak({ trainingLog, startDate, currentDate }) {
  let streak = 0;
  for (let date = currentDate; date >= startDate; date = addDays(date, -1)) {
    const { status, plannedProtocolId } = evaluateTrainingDay(trainingLog, { date, currentDate });
    if (status === 'missed') return { streak, hasMissedDay: true };
    if (status === 'trained' && plannedProtocolId !== null) streak += 1;
  }
  return { streak, hasMissedDay: false };
}
