// The timer's transitions. Each takes the timeline and a state, and returns the next state, or the
// same object when it does not apply.

import {
  calculateMsUntilNextHang,
  findNextHangIndex,
  findSegmentIndex,
  getPosition,
  getSegmentStartMs,
  isHang,
  PREPARE_MS,
} from './timerPosition';

const RESUME_LEAD_IN_MS = 5000;

export const INITIAL_TIMER_STATE = {
  /** 'running', 'paused', 'confirming' (asks about unconfirmed hangs), 'finished' or 'stopped'. */
  status: 'running',
  /** The position on the timeline. */
  elapsedMs: 0,
  /** An extra Prepare before a hang, as `{ durationMs, remainingMs }`. It suspends `elapsedMs`. */
  leadIn: null,
  /** The segment index of the first hang that began in the background. */
  unconfirmedIndex: null,
};

function createLeadIn(durationMs) {
  return { durationMs, remainingMs: durationMs };
}

function seekTimer(timeline, state, elapsedMs) {
  const endMs = getSegmentStartMs(timeline, timeline.length);
  if (elapsedMs >= endMs) return { ...state, status: 'finished', elapsedMs: endMs, leadIn: null };
  return { ...state, elapsedMs, leadIn: null };
}

function restartBeforeHang(timeline, hangIndex) {
  const elapsedMs = getSegmentStartMs(timeline, hangIndex);
  return { ...INITIAL_TIMER_STATE, elapsedMs, leadIn: createLeadIn(PREPARE_MS) };
}

export function hasTimerEnded({ status }) {
  return status === 'finished' || status === 'stopped';
}

export function advanceTimer(timeline, state, durationMs) {
  if (state.status !== 'running') return state;
  const leadInMs = state.leadIn?.remainingMs ?? 0;
  if (durationMs < leadInMs) {
    return { ...state, leadIn: { ...state.leadIn, remainingMs: leadInMs - durationMs } };
  }
  return seekTimer(timeline, state, state.elapsedMs + durationMs - leadInMs);
}

/** Advances by the time spent in the background, and asks about any hang that began in it. */
export function advanceTimerInBackground(timeline, state, durationMs) {
  if (state.status !== 'running') return state;
  const advancedState = advanceTimer(timeline, state, durationMs);
  const msUntilNextHang = calculateMsUntilNextHang(timeline, state);
  if (msUntilNextHang === null || durationMs < msUntilNextHang) return advancedState;
  const unconfirmedIndex = findNextHangIndex(timeline, state);
  return { ...advancedState, status: 'confirming', unconfirmedIndex };
}

export function pauseTimer(timeline, state) {
  const canPause = state.status === 'running' || state.status === 'confirming';
  return canPause ? { ...state, status: 'paused' } : state;
}

/** A question that was closed without an answer is asked again. */
export function resumeTimer(timeline, state) {
  if (state.status !== 'paused') return state;
  if (state.unconfirmedIndex !== null) return { ...state, status: 'confirming' };
  const { segment } = getPosition(timeline, state);
  const leadIn = isHang(segment) ? createLeadIn(RESUME_LEAD_IN_MS) : null;
  return { ...state, status: 'running', leadIn };
}

export function stopTimer(timeline, state) {
  return hasTimerEnded(state) ? state : { ...state, status: 'stopped' };
}

/** A hang cannot be skipped, and neither can the last PREPARE_MS before one. */
export function calculateSkippableMs(timeline, state) {
  const { segment, nextSegment, remainingMs } = getPosition(timeline, state);
  if (hasTimerEnded(state) || state.unconfirmedIndex !== null || isHang(segment)) return 0;
  return isHang(nextSegment) ? Math.max(remainingMs - PREPARE_MS, 0) : remainingMs;
}

export function skipSegment(timeline, state) {
  const skippableMs = calculateSkippableMs(timeline, state);
  return skippableMs === 0 ? state : seekTimer(timeline, state, state.elapsedMs + skippableMs);
}

/** Counts the unconfirmed hangs and continues, with at least PREPARE_MS before the next hang. */
export function confirmHangs(timeline, state) {
  if (state.status !== 'confirming') return state;
  const currentIndex = findSegmentIndex(timeline, state.elapsedMs);
  const elapsedMs = isHang(timeline[currentIndex])
    ? getSegmentStartMs(timeline, currentIndex + 1)
    : state.elapsedMs;
  const confirmedState = seekTimer(timeline, INITIAL_TIMER_STATE, elapsedMs);
  const msUntilNextHang = calculateMsUntilNextHang(timeline, confirmedState);
  if (msUntilNextHang === null || msUntilNextHang >= PREPARE_MS) return confirmedState;
  return restartBeforeHang(timeline, findNextHangIndex(timeline, confirmedState));
}

/** Goes back to the first unconfirmed hang. */
export function repeatHangs(timeline, state) {
  if (state.status !== 'confirming') return state;
  return restartBeforeHang(timeline, state.unconfirmedIndex);
}
