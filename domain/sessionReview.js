import { clampToRange, isNoteValid, VARIABLE_LIMITS } from './limits';
import { roundLoad } from './loads';
import { calculateProgression } from './progression';
import { compareProtocolStates } from './protocols';
import { isDifferentFromSetup } from './sessions';

export function countPlannedHangs({ sets, reps }) {
  return sets * reps;
}

/** `missedHangs` and `actualLoadKg` are null when their input text is invalid. */
export function areActualResultsValid({ missedHangs, actualLoadKg, note }) {
  return missedHangs !== null && actualLoadKg !== null && isNoteValid(note);
}

/** False when the session was edited without progression running again. `change` can be null. */
export function isChangeExplainedBySession(session, change) {
  const { cause } = calculateProgression({
    protocolState: session.paramsSnapshot,
    session,
    lastChangedVariable: null,
  });
  return cause === (change?.cause ?? null);
}

/** Returns `{ variable, from, to }` for each variable that differs between two protocol states. */
export function listStateDifferences(previousState, protocolState) {
  return compareProtocolStates(previousState, protocolState).filter(({ from, to }) => from !== to);
}

/**
 * Returns the load to offer for the next session, or null, when the session's actual load differed
 * from its set-up. The offer never overrides a later decision about the load, and never raises the
 * load while a tweak is active or rest is recommended.
 */
export function findActualLoadOffer(
  { session, protocolState, laterChange },
  { activeTweaks, restRecommendation },
) {
  if (!isDifferentFromSetup(session)) return null;
  if (laterChange !== null && laterChange.cause !== 'revert') return null;

  const loadKg = roundLoad(clampToRange(session.actualLoadKg, VARIABLE_LIMITS.load));
  const canIncreaseLoad = activeTweaks.length === 0 && restRecommendation === null;
  if (loadKg > protocolState.loadKg && !canIncreaseLoad) return null;
  return loadKg === protocolState.loadKg ? null : loadKg;
}
