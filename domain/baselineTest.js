// The rules of the baseline test. An attempt is `{ addedKg, isHeld }`, where `addedKg` is negative
// for removed weight.

import { calculateSetup, getSetupMethod, getWeightStepKg } from './equipment';
import {
  BOULDER_GRADES,
  clampToRange,
  MAX_ADDED_KG,
  MIN_BASELINE_TOTAL_KG,
  REPEATER_REPS,
} from './limits';
import {
  calculateAddedLoad,
  calculatePercentOfBodyWeight,
  calculateTotalLoad,
  scaleLoad,
} from './loads';
import { roundToStep } from './units';

export const MAX_ATTEMPT_COUNT = 5;
export const ATTEMPT_REST_SEC = 180;
export const REPEATER_REST_SEC = 300;
export const REPEATER_LOAD_PERCENT = 60;

/** The arguments of `buildTimeline` for one attempt and for the repeater. */
export const ATTEMPT_TIMING = { hangSec: 10, reps: 1, sets: 1 };
export const REPEATER_TIMING = { hangSec: 7, restSec: 3, reps: REPEATER_REPS.max, sets: 1 };

const STANDARD_EDGE_MM = 20;
const NOVICE_YEARS_THRESHOLD = 1;

// Suggested loads, in percent of body weight. They start low, so that the first attempt is held.
const FIRST_ATTEMPT_PERCENTS = [
  { minGrade: 'V0', percent: 70 },
  { minGrade: 'V3', percent: 85 },
  { minGrade: 'V4', percent: 100 },
  { minGrade: 'V7', percent: 110 },
  { minGrade: 'V10', percent: 125 },
];
const NOVICE_MAX_PERCENT = 85;
const SMALL_EDGE_PERCENT_PER_MM = 3;
const RETEST_MARGIN_PERCENT = 10;
const INCREASE_PERCENT_BY_ATTEMPT_COUNT = { 1: 10, 2: 10, 3: 5, 4: 5 };
const DECREASE_PERCENT = 15;

/** Returns 20 mm, else the closest of `edgesMm`, and the larger one on a tie. */
export function selectTestEdge(edgesMm) {
  const getDistanceMm = (edgeMm) => Math.abs(edgeMm - STANDARD_EDGE_MM);
  const minDistanceMm = Math.min(...edgesMm.map(getDistanceMm));
  return Math.max(...edgesMm.filter((edgeMm) => getDistanceMm(edgeMm) === minDistanceMm));
}

export function isNovice({ yearsClimbing }) {
  return yearsClimbing < NOVICE_YEARS_THRESHOLD;
}

export function getTotalLoadRange(bodyWeightKg) {
  return { min: MIN_BASELINE_TOTAL_KG, max: calculateTotalLoad(MAX_ADDED_KG, bodyWeightKg) };
}

export function clampAddedLoad(addedKg, bodyWeightKg) {
  const totalKg = calculateTotalLoad(addedKg, bodyWeightKg);
  return calculateAddedLoad(clampToRange(totalKg, getTotalLoadRange(bodyWeightKg)), bodyWeightKg);
}

/** Returns the `addedKg` of the heaviest held attempt, or null when none was held. */
export function findBestAddedLoad(attempts) {
  const heldLoadsKg = attempts.filter(({ isHeld }) => isHeld).map(({ addedKg }) => addedKg);
  return heldLoadsKg.length > 0 ? Math.max(...heldLoadsKg) : null;
}

/** Returns the lightest `addedKg` above every held attempt, or null when there is none. */
function findFailedAddedLoad(attempts) {
  const bestKg = findBestAddedLoad(attempts) ?? -Infinity;
  const failedLoadsKg = attempts.map(({ addedKg }) => addedKg).filter((loadKg) => loadKg > bestKg);
  return failedLoadsKg.length > 0 ? Math.min(...failedLoadsKg) : null;
}

function getFirstAttemptPercent(profile, previousBaseline) {
  const edgeMm = selectTestEdge(profile.edgesMm);
  if (previousBaseline?.edgeMm === edgeMm) return previousBaseline.maxPctBW - RETEST_MARGIN_PERCENT;

  const gradeIndex = BOULDER_GRADES.indexOf(profile.maxGrade);
  const { percent } = FIRST_ATTEMPT_PERCENTS.findLast(
    ({ minGrade }) => gradeIndex >= BOULDER_GRADES.indexOf(minGrade),
  );
  const cappedPercent = isNovice(profile) ? Math.min(percent, NOVICE_MAX_PERCENT) : percent;
  const edgeDeficitMm = Math.max(STANDARD_EDGE_MM - edgeMm, 0);
  return cappedPercent - edgeDeficitMm * SMALL_EDGE_PERCENT_PER_MM;
}

function estimateNextAttempt({ attempts, previousBaseline }, profile) {
  const convertPercentToKg = (percent) => (profile.bodyWeightKg * percent) / 100;
  const bestKg = findBestAddedLoad(attempts);
  const failedKg = findFailedAddedLoad(attempts);

  if (attempts.length === 0) {
    const totalKg = convertPercentToKg(getFirstAttemptPercent(profile, previousBaseline));
    return { reason: 'first', addedKg: totalKg - profile.bodyWeightKg };
  }
  if (bestKg === null) {
    return { reason: 'lighter', addedKg: failedKg - convertPercentToKg(DECREASE_PERCENT) };
  }
  if (failedKg === null) {
    const increaseKg = convertPercentToKg(INCREASE_PERCENT_BY_ATTEMPT_COUNT[attempts.length]);
    return { reason: 'heavier', addedKg: bestKg + Math.max(increaseKg, getWeightStepKg(profile)) };
  }
  const stepCount = Math.round((failedKg - bestKg) / getWeightStepKg(profile));
  if (stepCount <= 1) return { reason: 'limitFound', addedKg: failedKg };
  return { reason: 'between', addedKg: (bestKg + failedKg) / 2 };
}

/** Returns the multiple of the weight step that is nearest to `addedKg` and within the limits. */
function roundWithinLimits(addedKg, profile) {
  const stepKg = getWeightStepKg(profile);
  const minAddedKg = calculateAddedLoad(MIN_BASELINE_TOTAL_KG, profile.bodyWeightKg);
  const loadableRange = {
    min: Math.ceil(minAddedKg / stepKg) * stepKg,
    max: Math.floor(MAX_ADDED_KG / stepKg) * stepKg,
  };
  return roundToStep(clampToRange(addedKg, loadableRange), stepKg);
}

/**
 * Returns a loadable `addedKg` for the next attempt, and its `reason`: 'first', 'heavier',
 * 'lighter', 'between', or 'limitFound' when no weight step fits between held and failed.
 */
export function suggestNextAttempt({ attempts, previousBaseline }, profile) {
  const { reason, addedKg } = estimateNextAttempt({ attempts, previousBaseline }, profile);
  return { reason, addedKg: roundWithinLimits(addedKg, profile) };
}

/** Returns the set-up of an attempt. The climber chose `addedKg`, so it is not rounded to a step. */
export function getAttemptSetup(addedKg, profile) {
  const totalKg = calculateTotalLoad(addedKg, profile.bodyWeightKg);
  return { method: getSetupMethod(addedKg, profile.assistMethod), addedKg, totalKg };
}

export function calculateRepeaterSetup(attempts, profile) {
  const bestTotalKg = calculateTotalLoad(findBestAddedLoad(attempts), profile.bodyWeightKg);
  return calculateSetup(scaleLoad(bestTotalKg, REPEATER_LOAD_PERCENT), profile);
}

/** Returns the total load of a hang with `addedKg` as a percentage of body weight. */
export function calculateHangPercent(addedKg, bodyWeightKg) {
  return calculatePercentOfBodyWeight(calculateTotalLoad(addedKg, bodyWeightKg), bodyWeightKg);
}
