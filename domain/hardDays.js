// A calendar is `{ schedule, currentDate, completedDates, testDate, lastHardDate }`. `testDate` is
// the date of the active baseline test, and `lastHardDate` that of the latest hard session or test.
// A session is `{ date, protocolId }`.

import { addDays } from './dates';
import { getPlannedProtocolId, isHardProtocol } from './schedule';

function isHardDate({ schedule, currentDate, completedDates, lastHardDate }, date) {
  if (date === lastHardDate) return true;
  const isPending = date >= currentDate && !completedDates.includes(date);
  return isPending && isHardProtocol(getPlannedProtocolId(schedule, date));
}

/** For a hard session, returns the date of a hard effort on its day or the day before, or null. */
export function findPrecedingHardDate(calendar, { date, protocolId }) {
  if (!isHardProtocol(protocolId)) return null;
  if (date === calendar.lastHardDate) return date;
  const previousDate = addDays(date, -1);
  return isHardDate(calendar, previousDate) ? previousDate : null;
}

/**
 * Returns `{ precedingDate, session }` when `nextSession` is one of two hard days in a row, or
 * null. `session` is the later of the two.
 */
export function findHardDayConflict(calendar, nextSession) {
  const followingDate = addDays(nextSession.date, 1);
  const followingSession = {
    date: followingDate,
    protocolId: getPlannedProtocolId(calendar.schedule, followingDate),
  };
  for (const session of [nextSession, followingSession]) {
    const precedingDate = findPrecedingHardDate(calendar, session);
    if (precedingDate !== null) return { precedingDate, session };
  }
  return null;
}

/** True when moving a hard `session` to `targetDate` puts it within a day of another hard effort. */
export function isMoveNextToHardDay(calendar, { session, targetDate }) {
  if (!isHardProtocol(session.protocolId)) return false;
  const isHardAfterMove = (date) =>
    date === session.date ? date === calendar.lastHardDate : isHardDate(calendar, date);
  return [addDays(targetDate, -1), targetDate, addDays(targetDate, 1)].some(isHardAfterMove);
}
