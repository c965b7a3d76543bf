import { selectProtocolState } from '../database/protocolStates';
import { selectSession, updateSession } from '../database/sessions';
import { clampToRange, VARIABLE_LIMITS } from '../domain/limits';
import { adjustVariable } from '../domain/progression';
import { getCurrentTime } from './currentTime';
import { applyProtocolUpdates, readSessionOutcome } from './steps/protocolUpdates';

async function applyAdjustments(connection, { protocolId, values, cause, time }) {
  let protocolState = await selectProtocolState(connection, protocolId);
  const updates = [];
  for (const [variable, value] of Object.entries(values)) {
    const update = adjustVariable(protocolState, { variable, value, cause });
    if (update.change.from !== update.change.to) {
      updates.push(update);
      protocolState = update.protocolState;
    }
  }
  return applyProtocolUpdates(connection, updates, { time });
}

/** `values` maps variables to new values, as in `{ load: 52.5, reps: 7 }`. Returns the changes. */
export function adjustProtocol({ database, clock }, { protocolId, values }) {
  const time = getCurrentTime(clock);
  return database.write((connection) =>
    applyAdjustments(connection, { protocolId, values, cause: 'adjustment', time }),
  );
}

/** Restores the value that the session's progression changed, and clears its notice on Today. */
export function revertSessionChange({ database, clock }, { sessionId }) {
  return database.write(async (connection) => {
    const session = await selectSession(connection, sessionId);
    const { change, canRevert } = await readSessionOutcome(connection, session);
    if (!canRevert) throw new RangeError(`sessionId ${sessionId} has no change to revert`);
    await updateSession(connection, { ...session, hasInterruptionNotice: false });
    return applyAdjustments(connection, {
      protocolId: session.protocolId,
      values: { [change.variable]: change.from },
      cause: 'revert',
      time: getCurrentTime(clock),
    });
  });
}

/** Makes the load that the climber used in the session the protocol's load. */
export function adoptActualLoad({ database, clock }, { sessionId }) {
  return database.write(async (connection) => {
    const { protocolId, actualLoadKg } = await selectSession(connection, sessionId);
    return applyAdjustments(connection, {
      protocolId,
      values: { load: clampToRange(actualLoadKg, VARIABLE_LIMITS.load) },
      cause: 'actualLoad',
      time: getCurrentTime(clock),
    });
  });
}
