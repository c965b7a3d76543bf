import { calculateAddedLoad, calculateTotalLoad } from './loads';
import { convertToKg, roundToStep } from './units';

const DEFAULT_WEIGHT_STEPS = { kg: 0.5, lb: 1 };

/** A null `weightStepKg` means the default step of the profile's units. */
export function getWeightStepKg({ weightStepKg, units }) {
  return weightStepKg ?? convertToKg(DEFAULT_WEIGHT_STEPS[units], units);
}

export function getSetupMethod(addedKg, assistMethod) {
  if (addedKg === 0) return 'bodyWeight';
  return addedKg > 0 ? 'harness' : assistMethod;
}

/**
 * Returns the loadable set-up nearest to the total `loadKg`, as `{ method, addedKg, totalKg }`.
 * `method` is 'bodyWeight', 'harness', 'pulley' or 'scale'. `addedKg` is negative when assisted.
 */
export function calculateSetup(loadKg, profile) {
  const prescribedAddedKg = calculateAddedLoad(loadKg, profile.bodyWeightKg);
  const addedKg = roundToStep(prescribedAddedKg, getWeightStepKg(profile));
  return {
    method: getSetupMethod(addedKg, profile.assistMethod),
    addedKg,
    totalKg: calculateTotalLoad(addedKg, profile.bodyWeightKg),
  };
}
