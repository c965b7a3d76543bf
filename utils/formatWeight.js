import { calculateAddedLoad } from '../domain/loads';
import { convertFromKg } from '../domain/units';
import { t } from './i18n';

/** Formats with one decimal place, or two where the value has them: "67.0", "1.25". */
export function formatDecimal(value) {
  return Number.isInteger(value) ? value.toFixed(1) : String(value);
}

/** Formats with a typographic sign: "+14", "−3", "0". */
export function formatSigned(value) {
  if (value < 0) return `−${-value}`;
  return value > 0 ? `+${value}` : '0';
}

/** "67.0" */
export function formatWeightValue(weightKg, units) {
  return formatDecimal(convertFromKg(weightKg, units));
}

/** "67.0 kg" */
export function formatWeight(weightKg, units) {
  return t(`weight.${units}`, { value: formatWeightValue(weightKg, units) });
}

/** Formats the magnitude without a trailing zero: "3 kg". */
export function formatCompactWeight(weightKg, units) {
  return t(`weight.${units}`, { value: Math.abs(convertFromKg(weightKg, units)) });
}

/** "−3 kg" */
export function formatSignedWeight(weightKg, units) {
  return t(`weight.${units}`, { value: formatSigned(convertFromKg(weightKg, units)) });
}

/** "−3 kg assisted", "+5 kg added" or "body weight" */
export function formatAddedLoad(addedKg, units) {
  if (convertFromKg(addedKg, units) === 0) return t('load.bodyWeight');
  const weight = formatSignedWeight(addedKg, units);
  return addedKg < 0 ? t('load.assisted', { weight }) : t('load.added', { weight });
}

/** "67.0 kg total" */
export function formatTotalLoad(loadKg, units) {
  return t('load.total', { weight: formatWeight(loadKg, units) });
}

/** "67.0 kg total (−3 kg assisted)" */
export function formatLoad(loadKg, { bodyWeightKg, units }) {
  return t('load.totalAndAdded', {
    total: formatTotalLoad(loadKg, units),
    added: formatAddedLoad(calculateAddedLoad(loadKg, bodyWeightKg), units),
  });
}

/** Formats the result of `calculateSetup` as a sentence: "Hang 19.5 kg on the pulley." */
export function formatSetup({ method, addedKg }, units) {
  return t(`setup.${method}`, { weight: formatCompactWeight(addedKg, units) });
}
