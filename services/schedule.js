import { insertActivePlan, selectActivePlan } from '../database/plans';
import { deleteSessionMovesAfter, upsertSessionMove } from '../database/sessionMoves';
import { selectCompletedSessionDates } from '../database/sessions';
import { addDays, getLaterDate } from '../domain/dates';
import { createSessionMove, listMoveTargets } from '../domain/schedule';
import { getCurrentTime } from './currentTime';
import { readSchedule } from './steps/trainingLog';

/** Starts a new plan tomorrow, so that past days keep the schedule that applied on them. */
export function saveWeeklySchedule({ database, clock }, { weeklySchedule }) {
  const time = getCurrentTime(clock);
  return database.write(async (connection) => {
    const { baselineId } = await selectActivePlan(connection);
    await deleteSessionMovesAfter(connection, time.localDate);
    return insertActivePlan(connection, {
      baselineId,
      createdAt: time.date,
      startsOn: addDays(time.localDate, 1),
      weeklySchedule,
    });
  });
}

export function movePlannedSession({ database, clock }, { plannedDate, targetDate }) {
  const currentDate = clock.getLocalDate();
  return database.write(async (connection) => {
    const schedule = await readSchedule(connection, currentDate);
    const completedDates = await selectCompletedSessionDates(connection, {
      startDate: currentDate,
      endDate: getLaterDate(plannedDate, targetDate),
    });
    const targetDates = listMoveTargets(schedule, { plannedDate, currentDate, completedDates });
    if (!targetDates.includes(targetDate)) {
      throw new RangeError(`plannedDate ${plannedDate} cannot move to targetDate ${targetDate}`);
    }
    await upsertSessionMove(connection, createSessionMove(schedule, { plannedDate, targetDate }));
  });
}
