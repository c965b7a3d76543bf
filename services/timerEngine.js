import { selectCue } from '../domain/timerCues';
import { calculateMsUntilNextHang, countProgress, getPosition } from '../domain/timerPosition';
import {
  advanceTimer,
  advanceTimerInBackground,
  calculateSkippableMs,
  confirmHangs,
  hasTimerEnded,
  INITIAL_TIMER_STATE,
  pauseTimer,
  repeatHangs,
  resumeTimer,
  skipSegment,
  stopTimer,
} from '../domain/timerState';
import { MS_PER_SECOND } from '../domain/units';

function createSnapshot(timeline, state, revision) {
  return {
    ...getPosition(timeline, state),
    ...countProgress(timeline, state),
    timeline,
    revision,
    status: state.status,
    elapsedMs: state.elapsedMs,
    isPaused: state.status === 'paused' || state.status === 'confirming',
    hasEnded: hasTimerEnded(state),
    canSkip: calculateSkippableMs(timeline, state) > 0,
    msUntilNextHang: calculateMsUntilNextHang(timeline, state),
  };
}

/**
 * Runs `timeline` on `clock`. It ticks at each whole second of the countdown, calls `playCue(kind)`
 * and only then notifies subscribers. Every delay is computed from the monotonic clock, so a late
 * tick does not move the next one. A snapshot's `revision` changes on everything but a tick.
 */
export function createTimerEngine({ timeline, clock, playCue }) {
  const listeners = new Set();
  let state = INITIAL_TIMER_STATE;
  let snapshot = createSnapshot(timeline, state, 0);
  let stateMonotonicMs = null;
  let backgroundTimestampMs = null;
  let timeoutId;

  /** Returns the time since the previous call. Whole milliseconds add up without rounding error. */
  function consumeMonotonicMs() {
    const previousMs = stateMonotonicMs;
    stateMonotonicMs = Math.round(clock.getMonotonicMs());
    return previousMs === null ? 0 : stateMonotonicMs - previousMs;
  }

  function advanceToCurrentTime() {
    if (backgroundTimestampMs !== null) return;
    const previousState = state;
    state = advanceTimer(timeline, state, consumeMonotonicMs());
    const cueKind = selectCue(timeline, previousState, state);
    if (cueKind !== null) playCue(cueKind);
  }

  function scheduleTick() {
    clearTimeout(timeoutId);
    if (state.status !== 'running' || backgroundTimestampMs !== null) return;
    const { remainingMs } = getPosition(timeline, state);
    const dueMs = stateMonotonicMs + (remainingMs % MS_PER_SECOND || MS_PER_SECOND);
    timeoutId = setTimeout(() => handleTick(dueMs), Math.ceil(dueMs - clock.getMonotonicMs()));
  }

  function publishState(revision) {
    scheduleTick();
    const previousSnapshot = snapshot;
    snapshot = createSnapshot(timeline, state, revision);
    listeners.forEach((listener) => listener(snapshot, previousSnapshot));
  }

  function handleTick(dueMs) {
    // Native timers do not run on the monotonic clock, so one can fire early.
    if (Math.round(clock.getMonotonicMs()) < dueMs) {
      scheduleTick();
      return;
    }
    advanceToCurrentTime();
    publishState(snapshot.revision);
  }

  function applyTransition(transition) {
    advanceToCurrentTime();
    state = transition(timeline, state);
    publishState(snapshot.revision + 1);
  }

  return {
    getSnapshot: () => snapshot,
    /** Calls `listener(snapshot, previousSnapshot)` on each change. Returns a function to unsubscribe. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      advanceToCurrentTime();
      scheduleTick();
    },
    dispose: () => clearTimeout(timeoutId),
    enterBackground() {
      advanceToCurrentTime();
      backgroundTimestampMs ??= clock.getTimestampMs();
      publishState(snapshot.revision + 1);
    },
    enterForeground() {
      if (backgroundTimestampMs === null) return;
      // The monotonic clock can omit device sleep, and the wall clock can be set back.
      const wallClockMs = clock.getTimestampMs() - backgroundTimestampMs;
      const backgroundMs = Math.max(wallClockMs, consumeMonotonicMs());
      backgroundTimestampMs = null;
      state = advanceTimerInBackground(timeline, state, backgroundMs);
      publishState(snapshot.revision + 1);
    },
    actions: {
      pause: () => applyTransition(pauseTimer),
      resume: () => applyTransition(resumeTimer),
      stop: () => applyTransition(stopTimer),
      skipSegment: () => applyTransition(skipSegment),
      confirmHangs: () => applyTransition(confirmHangs),
      repeatHangs: () => applyTransition(repeatHangs),
    },
  };
}
