import { BigNumber } from 'bignumber.js';

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;

const KG_PER_LB = 0.45359237;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text) {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** Rounds half away from zero to a multiple of `step`. Never returns negative zero. */
export function roundToStep(value, step) {
  const stepCount = new BigNumber(value).dividedBy(step).integerValue(BigNumber.ROUND_HALF_UP);
  return stepCount.isZero() ? 0 : stepCount.times(step).toNumber();
}

/** Converts a weight in `units` to kg without rounding, so that it converts back unchanged. */
export function convertToKg(weight, units) {
  return units === 'lb' ? new BigNumber(weight).times(KG_PER_LB).toNumber() : weight;
}

/** Converts a stored weight for display: to 0.1 lb, or to 0.01 kg, which keeps 1.25 kg plates. */
export function convertFromKg(weightKg, units) {
  if (units === 'lb') return roundToStep(new BigNumber(weightKg).dividedBy(KG_PER_LB), 0.1);
  return roundToStep(weightKg, 0.01);
}

/** Converts a range for entry. It rounds inward, so every value inside it is valid in kg. */
export function convertRangeFromKg({ min, max }, units) {
  const decimalPlaces = units === 'lb' ? 1 : 2;
  const convertLimit = (limitKg, roundingMode) =>
    new BigNumber(limitKg)
      .dividedBy(convertToKg(1, units))
      .decimalPlaces(decimalPlaces, roundingMode)
      .toNumber();
  return {
    min: convertLimit(min, BigNumber.ROUND_CEIL),
    max: convertLimit(max, BigNumber.ROUND_FLOOR),
  };
}
