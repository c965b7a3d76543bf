export const PREPARE_SEC = 10;

/**
 * Returns a session's segments as `{ phase, durationSec, setIndex, repIndex }`. Each hang follows
 * one 'prepare', 'rest' or 'setRest' segment, which carries the indexes of that hang.
 */
export function buildTimeline({ hangSec, restSec, reps, sets, setRestSec }) {
  function createLeadSegment(setIndex, repIndex) {
    if (repIndex > 0) return { phase: 'rest', durationSec: restSec };
    if (setIndex > 0) return { phase: 'setRest', durationSec: setRestSec };
    return { phase: 'prepare', durationSec: PREPARE_SEC };
  }

  const timeline = [];
  for (let setIndex = 0; setIndex < sets; setIndex += 1) {
    for (let repIndex = 0; repIndex < reps; repIndex += 1) {
      timeline.push({ ...createLeadSegment(setIndex, repIndex), setIndex, repIndex });
      timeline.push({ phase: 'hang', durationSec: hangSec, setIndex, repIndex });
    }
  }
  return timeline;
}

export function calculateDurationSec(timeline) {
  return timeline.reduce((totalSec, segment) => totalSec + segment.durationSec, 0);
}
