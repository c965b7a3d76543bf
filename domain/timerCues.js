import { getPosition } from './timerPosition';

const COUNTDOWN_SEC = 3;

/** A cue that is this late counts as missed. */
const MAX_CUE_DELAY_MS = 1000;

const CUE_KINDS_BY_PHASE = {
  step: 'rest',
  prepare: 'rest',
  hang: 'hang',
  rest: 'rest',
  setRest: 'setEnd',
};

/**
 * Returns the cue that became due while the timer advanced from `previousState` to `state`:
 * 'countdown', 'hang', 'rest', 'setEnd', 'finish' or null. Of several it returns only the latest,
 * and a phase change replaces a countdown cue that falls on it.
 */
export function selectCue(timeline, previousState, state) {
  if (previousState.status !== 'running') return null;
  if (state.status === 'finished') return 'finish';

  const previous = getPosition(timeline, previousState);
  const { segmentIndex, phase, durationMs, remainingMs, remainingSec } = getPosition(
    timeline,
    state,
  );
  const isNewPhase = segmentIndex !== previous.segmentIndex || phase !== previous.phase;
  // A resumed hang starts inside its segment, so its delay counts from the end of the lead-in.
  const delayMs = Math.min(durationMs - remainingMs, state.elapsedMs - previousState.elapsedMs);
  if (isNewPhase && delayMs < MAX_CUE_DELAY_MS) return CUE_KINDS_BY_PHASE[phase];

  const isNewSecond = isNewPhase || remainingSec !== previous.remainingSec;
  return isNewSecond && remainingSec <= COUNTDOWN_SEC ? 'countdown' : null;
}
