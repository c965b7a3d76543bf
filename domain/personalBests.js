// A personal best is `{ kind, value, edgeMm, localDate, recordId }`. For the kind 'load', `value` is
// the total in kg, and for 'volume' the seconds on the edge; both also have a `protocolId`. For
// 'baseline' it is the percentage of body weight.

import { calculateVolumeSec, LOAD_TOLERANCE_KG } from './sessions';

function createSessionBest(session, { kind, value }) {
  const { id: recordId, protocolId, localDate, paramsSnapshot } = session;
  return { kind, value, protocolId, edgeMm: paramsSnapshot.edgeMm, localDate, recordId };
}

export function createLoadBest(session) {
  return createSessionBest(session, { kind: 'load', value: session.actualLoadKg });
}

export function createVolumeBest(session) {
  return createSessionBest(session, { kind: 'volume', value: calculateVolumeSec(session) });
}

/** Returns the best of `baselineTests`, which are oldest first, on each edge. */
export function listBaselineBests(baselineTests) {
  const bestsByEdge = new Map();
  for (const { id: recordId, maxPctBW: value, edgeMm, localDate } of baselineTests) {
    if (value > (bestsByEdge.get(edgeMm)?.value ?? 0)) {
      bestsByEdge.set(edgeMm, { kind: 'baseline', value, edgeMm, localDate, recordId });
    }
  }
  return [...bestsByEdge.values()];
}

/**
 * Returns the bests that the completed `session` took from the earlier sessions that held them.
 * `heaviestSession` is null when no earlier session of its protocol on its edge had every hang.
 */
export function listNewBests(session, { heaviestSession, highestVolumeSession }) {
  const bests = [];
  const isLoadComparable = heaviestSession !== null && session.missedHangs === 0;
  if (isLoadComparable && session.actualLoadKg - heaviestSession.actualLoadKg > LOAD_TOLERANCE_KG) {
    bests.push(createLoadBest(session));
  }
  if (calculateVolumeSec(session) > calculateVolumeSec(highestVolumeSession)) {
    bests.push(createVolumeBest(session));
  }
  return bests;
}
