// Everything that is derived from a timeline and a timer state. See timerState.js for the state.

import { clampToRange } from './limits';
import { calculateDurationSec, PREPARE_SEC } from './timeline';
import { MS_PER_SECOND } from './units';

export const PREPARE_MS = PREPARE_SEC * MS_PER_SECOND;

export function isHang(segment) {
  return segment?.phase === 'hang';
}

export function countHangs(segments) {
  return segments.filter(isHang).length;
}

/** A `segmentIndex` of `timeline.length` gives the end of the timeline. */
export function getSegmentStartMs(timeline, segmentIndex) {
  return calculateDurationSec(timeline.slice(0, segmentIndex)) * MS_PER_SECOND;
}

/** A segment includes its start and excludes its end. Returns `timeline.length` after the last. */
export function findSegmentIndex(timeline, elapsedMs) {
  let endMs = 0;
  for (const [segmentIndex, segment] of timeline.entries()) {
    endMs += segment.durationSec * MS_PER_SECOND;
    if (elapsedMs < endMs) return segmentIndex;
  }
  return timeline.length;
}

/** Returns the index of the next hang to begin or to resume, or -1 when none is left. */
export function findNextHangIndex(timeline, { elapsedMs, leadIn }) {
  const currentIndex = findSegmentIndex(timeline, elapsedMs);
  if (leadIn !== null) return currentIndex;
  return timeline.findIndex((segment, index) => index > currentIndex && isHang(segment));
}

/** Returns null when no hang is left. */
export function calculateMsUntilNextHang(timeline, state) {
  if (state.leadIn !== null) return state.leadIn.remainingMs;
  const hangIndex = findNextHangIndex(timeline, state);
  return hangIndex === -1 ? null : getSegmentStartMs(timeline, hangIndex) - state.elapsedMs;
}

/**
 * Returns the countdown on screen. During a lead-in its `phase` is 'prepare' and its `segment` is
 * the hang that follows. A finished timer stays on its last segment with no time remaining.
 */
export function getPosition(timeline, { elapsedMs, leadIn }) {
  const segmentIndex = Math.min(findSegmentIndex(timeline, elapsedMs), timeline.length - 1);
  const segment = timeline[segmentIndex];
  const { durationMs, remainingMs } = leadIn ?? {
    durationMs: segment.durationSec * MS_PER_SECOND,
    remainingMs: getSegmentStartMs(timeline, segmentIndex + 1) - elapsedMs,
  };
  const timelineRemainingMs = getSegmentStartMs(timeline, timeline.length) - elapsedMs;
  const totalRemainingMs = timelineRemainingMs + (leadIn?.remainingMs ?? 0);
  return {
    segmentIndex,
    segment,
    nextSegment: timeline[segmentIndex + 1] ?? null,
    phase: leadIn === null ? segment.phase : 'prepare',
    durationMs,
    remainingMs,
    remainingSec: Math.ceil(remainingMs / MS_PER_SECOND),
    totalRemainingSec: Math.ceil(totalRemainingMs / MS_PER_SECOND),
  };
}

function listSetIndexes(segments) {
  return [...new Set(segments.map((segment) => segment.setIndex))];
}

/** Counts the work done. Hangs that began in the background count only once they are confirmed. */
export function countProgress(timeline, { elapsedMs, leadIn, unconfirmedIndex }) {
  const currentIndex = findSegmentIndex(timeline, elapsedMs);
  const firstPendingIndex = unconfirmedIndex ?? currentIndex;
  const completedHangCount = countHangs(timeline.slice(0, firstPendingIndex));
  const pendingSetCount = listSetIndexes(timeline.slice(firstPendingIndex)).length;
  const isConfirmed = unconfirmedIndex === null;
  const hasSegmentBegun = leadIn === null || elapsedMs > getSegmentStartMs(timeline, currentIndex);
  const isHanging = isConfirmed && hasSegmentBegun && isHang(timeline[currentIndex]);
  return {
    hasBegunHang: completedHangCount > 0 || isHanging,
    completedHangCount,
    completedSets: listSetIndexes(timeline).length - pendingSetCount,
    unconfirmedHangCount: isConfirmed
      ? 0
      : countHangs(timeline.slice(unconfirmedIndex, currentIndex + 1)),
  };
}

/** Returns the elapsed fraction of each set, measured from its first hang if it has one. */
export function listSetFractions(timeline, elapsedMs) {
  return listSetIndexes(timeline).map((setIndex) => {
    const isInSet = (segment) => segment.setIndex === setIndex;
    const firstHangIndex = timeline.findIndex((segment) => isInSet(segment) && isHang(segment));
    const startIndex = firstHangIndex === -1 ? timeline.findIndex(isInSet) : firstHangIndex;
    const startMs = getSegmentStartMs(timeline, startIndex);
    const endMs = getSegmentStartMs(timeline, timeline.findLastIndex(isInSet) + 1);
    return clampToRange((elapsedMs - startMs) / (endMs - startMs), { min: 0, max: 1 });
  });
}
