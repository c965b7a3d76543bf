import { getLatestPain } from './tweaks';

/** Readiness below this value recommends rest. */
export const REST_READINESS_THRESHOLD = 40;
/** Pain at or above this value recommends rest. */
export const REST_PAIN_THRESHOLD = 4;
/** Soreness at or above this value proposes Capacity in place of the planned session. */
export const HIGH_SORENESS_THRESHOLD = 4;

/** Maps three ratings from 1 to 5 onto a score from 0 to 100. */
export function calculateReadiness({ soreness, sleep, energy }) {
  return Math.round(((6 - soreness + sleep + energy - 3) / 12) * 100);
}

export function isReadinessLow(readiness) {
  return readiness < REST_READINESS_THRESHOLD;
}

export function isRestAdvised({ pain, hasWarningSigns }) {
  return hasWarningSigns || pain >= REST_PAIN_THRESHOLD;
}

/**
 * Returns `{ reason, tweak }` for the most serious reason to rest now, or null. `reason` is
 * 'warningSigns', 'pain' or 'readiness'. `checkIn` is today's check-in, or null.
 */
export function getRestRecommendation({ checkIn, activeTweaks }) {
  const tweakWithSigns = activeTweaks.find((tweak) => tweak.hasWarningSigns);
  if (tweakWithSigns) return { reason: 'warningSigns', tweak: tweakWithSigns };

  const painfulTweak = activeTweaks.find((tweak) => getLatestPain(tweak) >= REST_PAIN_THRESHOLD);
  if (painfulTweak) return { reason: 'pain', tweak: painfulTweak };

  if (checkIn && isReadinessLow(checkIn.readiness)) return { reason: 'readiness', tweak: null };
  return null;
}

/** Max Strength is hidden while rest is recommended, and no override makes it available. */
export function isProtocolHidden(protocolId, restRecommendation) {
  return protocolId === 'max' && restRecommendation !== null;
}
