import { calculateLoadStep } from './loads';
import { advanceProtocol } from './progression';

const LARGE_INCREASE_STEP_COUNT = 2;

/** Returns the change that the next easy session would make, or null when all are at their caps. */
export function previewNextStep(protocolState, bodyWeightKg) {
  return advanceProtocol(protocolState, { bodyWeightKg, cause: 'belowTarget' })?.change ?? null;
}

/** True when a manual increase is well above the step that progression would take. */
export function isLargeLoadIncrease(increaseKg, bodyWeightKg) {
  return increaseKg > LARGE_INCREASE_STEP_COUNT * calculateLoadStep(bodyWeightKg);
}
