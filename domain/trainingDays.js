// A training log holds what is needed to evaluate the days of a date range:
// `{ schedule, completedDates, testDates, lowReadinessDates, tweaks }`. The dates are in Sets.

import { isRestAdvised } from './readiness';
import { getPlannedProtocolId } from './schedule';
import { getSymptomsOnDate } from './tweaks';

function wasRestRecommended({ lowReadinessDates, tweaks }, date) {
  if (lowReadinessDates.has(date)) return true;
  return tweaks.some((tweak) => {
    const symptoms = getSymptomsOnDate(tweak, date);
    return symptoms !== null && isRestAdvised(symptoms);
  });
}

function getDayStatus(trainingLog, { date, plannedProtocolId, currentDate }) {
  if (trainingLog.completedDates.has(date)) return 'trained';
  if (trainingLog.testDates.has(date)) return 'tested';
  if (plannedProtocolId === null) return 'unscheduled';
  if (date > currentDate) return 'planned';
  if (wasRestRecommended(trainingLog, date)) return 'rested';
  return date === currentDate ? 'planned' : 'missed';
}

/**
 * Returns `{ date, plannedProtocolId, status }`. `status` is 'trained', 'tested' (a baseline test
 * and no completed session), 'unscheduled', 'planned', 'rested' (scheduled, but rest was
 * recommended) or 'missed'.
 */
export function evaluateTrainingDay(trainingLog, { date, currentDate }) {
  const plannedProtocolId = getPlannedProtocolId(trainingLog.schedule, date);
  const status = getDayStatus(trainingLog, { date, plannedProtocolId, currentDate });
  return { date, plannedProtocolId, status };
}
