import { selectLatestChange } from '../database/progressionChanges';
import { selectProtocolState } from '../database/protocolStates';
import { selectLatestSession, selectSession } from '../database/sessions';
import { readNewBests } from './steps/personalBests';
import { readSessionOutcome } from './steps/protocolUpdates';

async function readSessionReview(connection, sessionId) {
  const session = await selectSession(connection, sessionId);
  if (session === null) return null;

  const { change, isCurrent, canRevert } = await readSessionOutcome(connection, session);
  const isLatest = (await selectLatestSession(connection)).id === sessionId;
  const laterChange =
    isLatest && !isCurrent ? await selectLatestChange(connection, session.protocolId) : null;
  return { session, change, canRevert, laterChange };
}

/**
 * Returns `{ session, change, canRevert, laterChange }`, or null for a deleted session. For the most
 * recent session, `laterChange` is the latest change of its protocol that followed it, or null.
 */
export function loadSessionReview({ database }, { sessionId }) {
  return database.read((connection) => readSessionReview(connection, sessionId));
}

/** Adds the protocol's current `protocolState` and the session's `newBests` to its review. */
export function loadSessionResult({ database }, { sessionId }) {
  return database.read(async (connection) => {
    const review = await readSessionReview(connection, sessionId);
    return {
      ...review,
      protocolState: await selectProtocolState(connection, review.session.protocolId),
      newBests: await readNewBests(connection, review.session),
    };
  });
}
