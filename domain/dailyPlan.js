import { findHardDayConflict } from './hardDays';
import { HIGH_SORENESS_THRESHOLD, isProtocolHidden, isReadinessLow } from './readiness';
import { listUpcomingSessions } from './schedule';

/** Returns 'low', 'sore' or 'ready'. */
export function classifyCheckIn({ readiness, soreness }) {
  if (isReadinessLow(readiness)) return 'low';
  return soreness >= HIGH_SORENESS_THRESHOLD ? 'sore' : 'ready';
}

/**
 * Returns the planned `{ date, protocolId }` sessions that are still to be done, soonest first. The
 * baseline test of `testDate` replaces that day's session.
 */
export function listPendingSessions({ schedule, currentDate, completedDates, testDate }) {
  const isPending = ({ date }) => date !== testDate && !completedDates.includes(date);
  return listUpcomingSessions(schedule, currentDate).filter(isPending);
}

function getDailyStatus({ hasTrainedToday, restRecommendation, dueSession }) {
  if (hasTrainedToday) return 'done';
  if (restRecommendation !== null) return 'rest';
  return dueSession === null ? 'dayOff' : 'training';
}

/**
 * Decides what Today proposes, from the `calendar` of domain/hardDays.js. Returns:
 * - `status`: 'done', 'rest', 'training' or 'dayOff'.
 * - `dueSession`: today's pending session, even a hidden one, or null.
 * - `nextSession`: the first pending session that is not hidden, or null.
 * - `isCapacityProposed`: true when high soreness puts Capacity ahead of `nextSession`.
 * - `hardDayConflict`: the result of `findHardDayConflict`, or null while rest is recommended.
 */
export function createDailyPlan({ calendar, checkIn, restRecommendation }) {
  const { currentDate, completedDates } = calendar;
  const pendingSessions = listPendingSessions(calendar);
  const isAvailable = ({ protocolId }) => !isProtocolHidden(protocolId, restRecommendation);
  const dueSession = pendingSessions.find(({ date }) => date === currentDate) ?? null;
  const nextSession = pendingSessions.find(isAvailable) ?? null;
  const hasTrainedToday = completedDates.includes(currentDate);
  const status = getDailyStatus({ hasTrainedToday, restRecommendation, dueSession });

  const canTrain = status === 'training' || status === 'dayOff';
  const isSore = checkIn !== null && classifyCheckIn(checkIn) === 'sore';
  const isTrainingAhead = restRecommendation === null && nextSession !== null;
  return {
    status,
    dueSession,
    nextSession,
    isCapacityProposed: canTrain && isSore && nextSession?.protocolId !== 'capacity',
    hardDayConflict: isTrainingAhead ? findHardDayConflict(calendar, nextSession) : null,
  };
}

/** Capacity takes the place of today's session. On a day off it is an extra session. */
export function createCapacityProposal({ dueSession }) {
  return { protocolId: 'capacity', plannedDate: dueSession?.date ?? null, isSubstitute: true };
}

/**
 * Returns what Start can begin as `{ protocolId, plannedDate, isSubstitute }`, the recommended
 * session first. The list is empty once the day is done, and while rest is recommended.
 */
export function listProposals(dailyPlan) {
  const { status, nextSession, isCapacityProposed } = dailyPlan;
  if (status === 'done' || status === 'rest' || nextSession === null) return [];
  const { protocolId, date: plannedDate } = nextSession;
  const plannedProposal = { protocolId, plannedDate, isSubstitute: false };
  if (!isCapacityProposed) return [plannedProposal];
  return [createCapacityProposal(dailyPlan), plannedProposal];
}
