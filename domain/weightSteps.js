import { getWeightStepKg } from './equipment';
import { convertFromKg, convertToKg } from './units';

const COMMON_WEIGHT_STEPS = { kg: [0.5, 1, 1.25, 2, 2.5, 5], lb: [0.5, 1, 2, 2.5, 5, 10] };

/**
 * Returns the steps that a climber can choose, ascending, as `{ size, weightStepKg }`. `size` is in
 * `units`, and `weightStepKg` is the value to store, which is null for the default. A step that was
 * chosen in the other units stays in the list, because the climber still owns those plates.
 */
export function listWeightSteps({ weightStepKg, units }) {
  const defaultStepKg = getWeightStepKg({ weightStepKg: null, units });
  const currentSize = convertFromKg(weightStepKg ?? defaultStepKg, units);
  const otherSteps = COMMON_WEIGHT_STEPS[units]
    .filter((size) => size !== currentSize)
    .map((size) => {
      const stepKg = convertToKg(size, units);
      return { size, weightStepKg: stepKg === defaultStepKg ? null : stepKg };
    });
  return [{ size: currentSize, weightStepKg }, ...otherSteps].sort(
    (first, second) => first.size - second.size,
  );
}
