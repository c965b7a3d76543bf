export const SESSION_STATUSES = ['in_progress', 'completed', 'abandoned'];

// Pounds are entered to 0.1 lb (0.045 kg), so a smaller difference is rounding, not another load.
export const LOAD_TOLERANCE_KG = 0.04;

export function isAbandonedEarly({ status, completedSets }, { sets }) {
  return status === 'abandoned' && completedSets < sets / 2;
}

/** A session has an RPE unless it is still running or was abandoned before half its sets. */
export function canRateSession(session) {
  return session.status !== 'in_progress' && !isAbandonedEarly(session, session.paramsSnapshot);
}

export function countAttemptedHangs(session) {
  return session.completedSets * session.paramsSnapshot.reps;
}

export function countCompletedHangs(session) {
  return countAttemptedHangs(session) - session.missedHangs;
}

/** Volume is the time on the edge: completed hangs times their duration. */
export function calculateVolumeSec(session) {
  return countCompletedHangs(session) * session.paramsSnapshot.hangSec;
}

export function isLighterThanSetup({ actualLoadKg, setupLoadKg }) {
  return setupLoadKg - actualLoadKg > LOAD_TOLERANCE_KG;
}

export function isDifferentFromSetup({ actualLoadKg, setupLoadKg }) {
  return Math.abs(setupLoadKg - actualLoadKg) > LOAD_TOLERANCE_KG;
}
