import { selectProfile } from '../database/profile';
import { selectProtocolState } from '../database/protocolStates';
import { selectSession, updateSession } from '../database/sessions';
import { adjustVariable, changeVariable } from '../domain/progression';
import { calculateAdoptedLoad } from '../domain/sessionReview';
import { getCurrentTime } from './currentTime';
import { applyProtocolUpdates, readSessionOutcome } from './steps/protocolUpdates';

/** Stores `value` without rounding. Returns the changes: none when it equals the stored value. */
async function applyExactValue(connection, { protocolId, variable, value, cause, time }) {
  const protocolState = await selectProtocolState(connection, protocolId);
  const update = changeVariable(protocolState, { variable, value, cause });
  return update.change.from === value ? [] : applyProtocolUpdates(connection, [update], { time });
}

/** `values` maps variables to new values, as in `{ load: 52.5, reps: 7 }`. Returns the changes. */
export function adjustProtocol({ database, clock }, { protocolId, values }) {
  return database.write(async (connection) => {
    let protocolState = await selectProtocolState(connection, protocolId);
    const updates = [];
    for (const [variable, value] of Object.entries(values)) {
      const update = adjustVariable(protocolState, { variable, value, cause: 'adjustment' });
      const { from, to } = update.change;
      // An adopted load can be unrounded, and passing it back unedited must not round it.
      if (value !== from && to !== from) {
        updates.push(update);
        protocolState = update.protocolState;
      }
    }
    return applyProtocolUpdates(connection, updates, { time: getCurrentTime(clock) });
  });
}

/** Restores the value that the session's progression changed, and clears its notice on Today. */
export function revertSessionChange({ database, clock }, { sessionId }) {
  return database.write(async (connection) => {
    const session = await selectSession(connection, sessionId);
    const { change, canRevert } = await readSessionOutcome(connection, session);
    if (!canRevert) throw new RangeError(`sessionId ${sessionId} has no change to revert`);
    await updateSession(connection, { ...session, hasInterruptionNotice: false });
    return applyExactValue(connection, {
      protocolId: session.protocolId,
      variable: change.variable,
      value: change.from,
      cause: 'revert',
      time: getCurrentTime(clock),
    });
  });
}

/** Makes the load that the climber used in the session the protocol's load. */
export function adoptActualLoad({ database, clock }, { sessionId }) {
  return database.write(async (connection) => {
    const { protocolId, actualLoadKg } = await selectSession(connection, sessionId);
    return applyExactValue(connection, {
      protocolId,
      variable: 'load',
      value: calculateAdoptedLoad(actualLoadKg, await selectProfile(connection)),
      cause: 'actualLoad',
      time: getCurrentTime(clock),
    });
  });
}
