import { BigNumber } from 'bignumber.js';
import { clampToRange, VARIABLE_LIMITS } from './limits';
import { roundToStep } from './units';

const LOAD_STEP_PERCENT = 2.5;

export const LOAD_ROUNDING_KG = 0.5;

export function roundLoad(loadKg) {
  return roundToStep(loadKg, LOAD_ROUNDING_KG);
}

function calculateRoundedPercentage(weightKg, percent) {
  return roundLoad(new BigNumber(weightKg).times(percent).dividedBy(100));
}

/** Returns `percent` of a total load, rounded and within the load limits. */
export function scaleLoad(totalKg, percent) {
  return clampToRange(calculateRoundedPercentage(totalKg, percent), VARIABLE_LIMITS.load);
}

/** The step is rounded before it is applied, so that advance and regress are inverses. */
export function calculateLoadStep(bodyWeightKg) {
  return calculateRoundedPercentage(bodyWeightKg, LOAD_STEP_PERCENT);
}

/** Returns a negative value for an assisted load. */
export function calculateAddedLoad(totalKg, bodyWeightKg) {
  return new BigNumber(totalKg).minus(bodyWeightKg).toNumber();
}

export function calculateTotalLoad(addedKg, bodyWeightKg) {
  return new BigNumber(bodyWeightKg).plus(addedKg).toNumber();
}

/** Returns the percentage to one decimal place. */
export function calculatePercentOfBodyWeight(totalKg, bodyWeightKg) {
  return roundToStep(new BigNumber(totalKg).dividedBy(bodyWeightKg).times(100), 0.1);
}
