import { countDaysBetween } from './dates';

/** True on the day of a hard session or baseline test, and on the day after it. */
export function isWithinHardRecovery({ lastHardDate, currentDate }) {
  return lastHardDate !== null && Math.abs(countDaysBetween(lastHardDate, currentDate)) <= 1;
}

/**
 * Returns the confirmations that a session or baseline test needs before it starts, in order:
 * 'restOverride', 'warningSigns' and 'consecutiveHardDays'.
 */
export function listStartConfirmations({ isHard, restRecommendation, lastHardDate, currentDate }) {
  const confirmations = [];
  if (restRecommendation !== null) confirmations.push('restOverride');
  if (restRecommendation?.reason === 'warningSigns') confirmations.push('warningSigns');
  if (isHard && isWithinHardRecovery({ lastHardDate, currentDate })) {
    confirmations.push('consecutiveHardDays');
  }
  return confirmations;
}
