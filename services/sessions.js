import { selectProfile } from '../database/profile';
import { selectProtocolState } from '../database/protocolStates';
import { upsertSessionMove } from '../database/sessionMoves';
import {
  deleteSession,
  insertSession,
  selectCompletedSessionDates,
  selectLatestSession,
  selectSession,
  selectSessionInProgress,
  updateSession,
} from '../database/sessions';
import { calculateSetup } from '../domain/equipment';
import { isProtocolHidden } from '../domain/readiness';
import { createSessionMove, getPlannedProtocolId } from '../domain/schedule';
import { getCurrentTime } from './currentTime';
import {
  applySessionProgression,
  hasProtocolChangedSince,
  holdUnratedSession,
  readUnratedSession,
} from './steps/protocolUpdates';
import { readReadiness, readSchedule } from './steps/trainingLog';

const PROGRESSION_INPUT_FIELDS = ['rpe', 'missedHangs', 'actualLoadKg'];

async function moveSessionIfTargetIsFree(connection, schedule, { plannedDate, targetDate }) {
  const move = createSessionMove(schedule, { plannedDate, targetDate });
  if (move.protocolId === null || getPlannedProtocolId(schedule, targetDate) !== null) return;
  await upsertSessionMove(connection, move);
}

async function closeSession(connection, session, time) {
  const isCompleted = session.completedSets === session.paramsSnapshot.sets;
  const status = isCompleted ? 'completed' : 'abandoned';
  const closedSession = await updateSession(connection, { ...session, status });
  if (!(await hasProtocolChangedSince(connection, closedSession))) {
    await applySessionProgression(connection, closedSession, time);
  }
  const { plannedDate, localDate } = session;
  if (isCompleted && plannedDate !== null && plannedDate > localDate) {
    const schedule = await readSchedule(connection, localDate);
    await moveSessionIfTargetIsFree(connection, schedule, { plannedDate, targetDate: localDate });
  }
  return closedSession;
}

async function closeInterruptedSession(connection, time) {
  const session = await selectSessionInProgress(connection);
  if (session === null) return;
  const hasInterruptionNotice = session.completedSets < session.paramsSnapshot.sets;
  await closeSession(connection, { ...session, hasInterruptionNotice }, time);
}

async function finalizePreviousSession(connection, time) {
  await closeInterruptedSession(connection, time);
  const unratedSession = await readUnratedSession(connection);
  if (unratedSession) await holdUnratedSession(connection, unratedSession, time);
  const previousSession = await selectLatestSession(connection);
  if (previousSession?.hasInterruptionNotice) {
    await updateSession(connection, { ...previousSession, hasInterruptionNotice: false });
  }
}

/**
 * Stores a session when its first hang begins. `startTime` is `getCurrentTime` as of the start of
 * its timer. `plannedDate` is the date of the planned session it fulfils, or null for an extra one.
 */
export function beginSession({ database, clock }, input) {
  const { protocolId, plannedDate = null, startTime = getCurrentTime(clock) } = input;
  return database.write(async (connection) => {
    const { restRecommendation } = await readReadiness(connection, startTime.localDate);
    if (isProtocolHidden(protocolId, restRecommendation)) {
      throw new RangeError(`protocolId ${protocolId} is hidden while rest is recommended`);
    }
    await finalizePreviousSession(connection, startTime);

    const profile = await selectProfile(connection);
    const paramsSnapshot = await selectProtocolState(connection, protocolId);
    const setupLoadKg = calculateSetup(paramsSnapshot.loadKg, profile).totalKg;
    return insertSession(connection, {
      ...startTime,
      plannedDate,
      protocolId,
      paramsSnapshot,
      bodyWeightKg: profile.bodyWeightKg,
      setupLoadKg,
      actualLoadKg: setupLoadKg,
      completedSets: 0,
      missedHangs: 0,
      rpe: null,
      status: 'in_progress',
      overrideReadiness: restRecommendation !== null,
      hasInterruptionNotice: false,
      note: '',
    });
  });
}

export function saveCompletedSets({ database }, { sessionId, completedSets }) {
  return database.write(async (connection) => {
    const session = await selectSession(connection, sessionId);
    return updateSession(connection, { ...session, completedSets });
  });
}

/** Ends a running session: completed when all its sets are done, otherwise abandoned. */
export function endSession({ database, clock }, { sessionId, completedSets }) {
  return database.write(async (connection) => {
    const session = await selectSession(connection, sessionId);
    if (session.status !== 'in_progress') return session;
    return closeSession(connection, { ...session, completedSets }, getCurrentTime(clock));
  });
}

/** Ends the session that was running when the app was killed, if there is one. */
export function abandonInterruptedSession({ database, clock }) {
  return database.write((connection) => closeInterruptedSession(connection, getCurrentTime(clock)));
}

export function dismissInterruptionNotice({ database }, { sessionId }) {
  return database.write(async (connection) => {
    const session = await selectSession(connection, sessionId);
    await updateSession(connection, { ...session, hasInterruptionNotice: false });
  });
}

/**
 * Stores or edits any of a session's `rpe`, `missedHangs`, `actualLoadKg` and `note`. Returns
 * `{ progressionStatus }`: 'applied', 'unaffected' (only the note differs), 'olderSession' or
 * 'protocolChanged'. The last three store the values without running progression.
 */
export function rateSession({ database, clock }, { sessionId, ...fields }) {
  return database.write(async (connection) => {
    const previousSession = await selectSession(connection, sessionId);
    const session = await updateSession(connection, { ...previousSession, ...fields });

    if (PROGRESSION_INPUT_FIELDS.every((field) => session[field] === previousSession[field])) {
      return { progressionStatus: 'unaffected' };
    }
    const latestSession = await selectLatestSession(connection);
    if (latestSession.id !== sessionId) return { progressionStatus: 'olderSession' };
    if (await hasProtocolChangedSince(connection, session)) {
      return { progressionStatus: 'protocolChanged' };
    }
    await applySessionProgression(connection, session, getCurrentTime(clock));
    return { progressionStatus: 'applied' };
  });
}

/** Deletes a session. Its progression stays. One that was done early is planned again. */
export function removeSession({ database, clock }, { sessionId }) {
  return database.write(async (connection) => {
    const { localDate, plannedDate, status } = await selectSession(connection, sessionId);
    await deleteSession(connection, sessionId);
    if (status !== 'completed' || plannedDate === null || plannedDate < clock.getLocalDate()) {
      return;
    }

    const dateRange = { startDate: localDate, endDate: localDate };
    if ((await selectCompletedSessionDates(connection, dateRange)).length > 0) return;
    await moveSessionIfTargetIsFree(connection, await readSchedule(connection, localDate), {
      plannedDate: localDate,
      targetDate: plannedDate,
    });
  });
}
