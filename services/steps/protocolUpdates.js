import {
  deleteChange,
  insertChange,
  selectLatestChange,
  selectLatestEffectiveChange,
  selectSessionChange,
} from '../../database/progressionChanges';
import { selectProtocolState, upsertProtocolState } from '../../database/protocolStates';
import { selectLatestSession } from '../../database/sessions';
import { calculateProgression, holdProtocol } from '../../domain/progression';

function insertUpdateChange(connection, update, { time, sessionId = null, tweakId = null }) {
  const { protocolState, change, cause } = update;
  const { protocolId } = protocolState;
  return insertChange(connection, { ...change, ...time, cause, protocolId, sessionId, tweakId });
}

async function storeUpdate(connection, update, origin) {
  await upsertProtocolState(connection, update.protocolState);
  return insertUpdateChange(connection, update, origin);
}

/** Returns the completed session that still waits for its RPE and its progression, or null. */
export async function readUnratedSession(connection) {
  const session = await selectLatestSession(connection);
  if (session?.status !== 'completed' || session.rpe !== null) return null;
  return (await selectSessionChange(connection, session.id)) === null ? session : null;
}

/** Gives an unrated session its one change, because a later event made its snapshot obsolete. */
export function holdUnratedSession(connection, session, time) {
  const update = holdProtocol(session.paramsSnapshot, 'unrated');
  return insertUpdateChange(connection, update, { time, sessionId: session.id });
}

/** Stores progression updates that no session caused, and returns their changes. */
export async function applyProtocolUpdates(connection, updates, { time, tweakId }) {
  const unratedSession = await readUnratedSession(connection);
  const updatedProtocolIds = updates.map(({ protocolState }) => protocolState.protocolId);
  if (unratedSession && updatedProtocolIds.includes(unratedSession.protocolId)) {
    await holdUnratedSession(connection, unratedSession, time);
  }
  const changes = [];
  for (const update of updates) {
    changes.push(await storeUpdate(connection, update, { time, tweakId }));
  }
  return changes;
}

/** Runs progression from the session's snapshot. A change that replaces another keeps its date. */
export async function applySessionProgression(connection, session, time) {
  const previousChange = await selectSessionChange(connection, session.id);
  if (previousChange) await deleteChange(connection, previousChange.id);

  const lastChange = await selectLatestEffectiveChange(connection, session.protocolId);
  const hasChangedSinceBaseline = lastChange !== null && lastChange.reason !== 'retest';
  const update = calculateProgression({
    protocolState: session.paramsSnapshot,
    session,
    lastChangedVariable: hasChangedSinceBaseline ? lastChange.variable : null,
  });
  if (update.change === null) {
    await upsertProtocolState(connection, update.protocolState);
    return;
  }
  const { date, localDate } = previousChange ?? time;
  await storeUpdate(connection, update, { time: { date, localDate }, sessionId: session.id });
}

/** True when something other than this session has changed its protocol since it started. */
export async function hasProtocolChangedSince(connection, session) {
  const change = await selectSessionChange(connection, session.id);
  if (change !== null) {
    const latestChange = await selectLatestChange(connection, session.protocolId);
    if (latestChange.id !== change.id) return true;
    if (change.cause !== 'unrated') return false;
  }
  // Progression has not written the state, so any difference from the snapshot has another cause.
  const protocolState = await selectProtocolState(connection, session.protocolId);
  return Object.keys(protocolState).some(
    (field) => protocolState[field] !== session.paramsSnapshot[field],
  );
}

/** Returns the session's change, or null, and whether the climber can still revert it. */
export async function readSessionOutcome(connection, session) {
  const change = await selectSessionChange(connection, session.id);
  const isCurrent = !(await hasProtocolChangedSince(connection, session));
  return {
    change,
    isCurrent,
    canRevert: isCurrent && change !== null && change.from !== change.to,
  };
}
