// A schedule is `{ plans, moves }`. `plans` are Plan records, oldest first: each applies from its
// `startsOn` until a later one starts. `moves` are SessionMove records, which override them.

import { addDays, DAYS_PER_WEEK, getWeekday, listDates } from './dates';
import { PROTOCOLS } from './protocols';

export const MAX_MOVE_DAYS = 3;

/** Indexed by weekday, where 0 is Sunday. A null entry is a day off. */
export const DEFAULT_WEEKLY_SCHEDULE = [null, 'max', null, 'power', null, 'capacity', null];

// A weekly session that was completed early leaves a gap of almost two weeks.
const SEARCH_DAY_COUNT = 3 * DAYS_PER_WEEK;

/** Returns the protocol planned for `date`, or null for a day off. */
export function getPlannedProtocolId({ plans, moves }, date) {
  const incomingMove = moves.find((move) => move.toDate === date);
  if (incomingMove) return incomingMove.protocolId;
  if (moves.some((move) => move.fromDate === date)) return null;
  const plan = plans.findLast((candidate) => candidate.startsOn <= date);
  return plan ? plan.weeklySchedule[getWeekday(date)] : null;
}

/** Returns the planned sessions of the three weeks from `startDate` as `{ date, protocolId }`. */
export function listUpcomingSessions(schedule, startDate) {
  return listDates(startDate, SEARCH_DAY_COUNT)
    .map((date) => ({ date, protocolId: getPlannedProtocolId(schedule, date) }))
    .filter(({ protocolId }) => protocolId !== null);
}

function getOriginalDate({ moves }, plannedDate) {
  return moves.find((move) => move.toDate === plannedDate)?.fromDate ?? plannedDate;
}

/** Returns the SessionMove for the session planned on `plannedDate`. It replaces an earlier one. */
export function createSessionMove(schedule, { plannedDate, targetDate }) {
  return {
    fromDate: getOriginalDate(schedule, plannedDate),
    toDate: targetDate,
    protocolId: getPlannedProtocolId(schedule, plannedDate),
  };
}

/**
 * Returns the free dates that the session on `plannedDate` can move to. Distance counts from its
 * original date, so repeated moves cannot postpone it indefinitely. `completedDates` are the dates
 * that have a completed session.
 */
export function listMoveTargets(schedule, { plannedDate, currentDate, completedDates }) {
  const isOpenDate = (date) => date >= currentDate && !completedDates.includes(date);
  if (!isOpenDate(plannedDate) || getPlannedProtocolId(schedule, plannedDate) === null) return [];
  const earliestDate = addDays(getOriginalDate(schedule, plannedDate), -MAX_MOVE_DAYS);
  return listDates(earliestDate, 2 * MAX_MOVE_DAYS + 1).filter(
    (date) => isOpenDate(date) && getPlannedProtocolId(schedule, date) === null,
  );
}

/** `protocolId` is null for a day off. */
export function isHardProtocol(protocolId) {
  return protocolId !== null && PROTOCOLS[protocolId].isHard;
}

/** Returns `[weekday, nextWeekday]` for each pair of hard days, including Saturday and Sunday. */
export function listConsecutiveHardWeekdays(weeklySchedule) {
  return weeklySchedule
    .map((_, weekday) => [weekday, (weekday + 1) % DAYS_PER_WEEK])
    .filter((weekdays) => weekdays.every((weekday) => isHardProtocol(weeklySchedule[weekday])));
}
