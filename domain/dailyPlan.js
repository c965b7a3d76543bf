import { addDays } from './dates';
import { HIGH_SORENESS_THRESHOLD, isProtocolHidden } from './readiness';
import { listUpcomingSessions } from './schedule';

function getDailyStatus({ hasTrainedToday, restRecommendation, nextSession, currentDate }) {
  if (hasTrainedToday) return 'done';
  if (restRecommendation !== null) return 'rest';
  return nextSession?.date === currentDate ? 'training' : 'dayOff';
}

/**
 * Decides what Today proposes. `status` is 'done', 'rest', 'training' or 'dayOff'. `nextSession`
 * is the next planned `{ date, protocolId }` that is not hidden, or null. `isCapacityProposed` is
 * true when high soreness puts Capacity ahead of that session.
 */
export function createDailyPlan({
  schedule,
  currentDate,
  hasTrainedToday,
  checkIn,
  restRecommendation,
}) {
  const startDate = hasTrainedToday ? addDays(currentDate, 1) : currentDate;
  const isAvailable = ({ protocolId }) => !isProtocolHidden(protocolId, restRecommendation);
  const nextSession = listUpcomingSessions(schedule, startDate).find(isAvailable) ?? null;
  const status = getDailyStatus({ hasTrainedToday, restRecommendation, nextSession, currentDate });

  const canTrain = status === 'training' || status === 'dayOff';
  const isSore = checkIn !== null && checkIn.soreness >= HIGH_SORENESS_THRESHOLD;
  const isCapacityProposed = canTrain && isSore && nextSession?.protocolId !== 'capacity';
  return { status, nextSession, isCapacityProposed };
}
