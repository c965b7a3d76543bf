import { scaleLoad } from './loads';

const STEPS = [
  { stepId: 'pulse', durationSec: 45 },
  { stepId: 'shoulders', durationSec: 30 },
  { stepId: 'wrists', durationSec: 20 },
  { stepId: 'fingers', durationSec: 25 },
];

/** Each hang's share of the target load. The first has none: the feet stay on the floor. */
const HANG_LOAD_PERCENTS = [null, 70, 80, 90];
const HANG_SEC = 5;
const WEIGHT_CHANGE_SEC = 40;

/**
 * Returns a five-minute timeline: 'step' segments with a `stepId`, then short hangs that rise
 * toward `targetLoadKg`. A hang and the segment before it carry `hangIndex` and `loadKg`. A null
 * `loadKg` is a pull with the feet on the floor, as every hang is when `targetLoadKg` is null.
 */
export function buildWarmUpTimeline(targetLoadKg = null) {
  const steps = STEPS.map((step, setIndex) => ({ phase: 'step', ...step, setIndex }));
  const hangs = HANG_LOAD_PERCENTS.flatMap((percent, hangIndex) => {
    const hasLoad = targetLoadKg !== null && percent !== null;
    const loadKg = hasLoad ? scaleLoad(targetLoadKg, percent) : null;
    const fields = { setIndex: steps.length + hangIndex, hangIndex, loadKg };
    return [
      { phase: hangIndex === 0 ? 'prepare' : 'setRest', durationSec: WEIGHT_CHANGE_SEC, ...fields },
      { phase: 'hang', durationSec: HANG_SEC, ...fields },
    ];
  });
  return [...steps, ...hangs];
}
