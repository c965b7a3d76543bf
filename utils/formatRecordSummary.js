// The short phrases that summarize a record in a History row and under a chart.

import { formatSets } from './formatTraining';
import { t } from './i18n';

/** Joins the phrases that are present: "3 × 6 · RPE 5". */
export function joinPhrases(phrases) {
  return phrases.filter(Boolean).join(' · ');
}

/** "3 × 6", or "2 of 5 sets" for a session that ended early. */
export function formatCompletedSets({ status, completedSets, paramsSnapshot }) {
  if (status === 'completed') return formatSets(paramsSnapshot);
  return t('recordSummary.partialSets', { completedSets, sets: paramsSnapshot.sets });
}

/** "2 missed hangs", or null when there were none. */
export function formatMissedHangs({ missedHangs }) {
  return missedHangs > 0 ? t('recordSummary.missedHangs', { count: missedHangs }) : null;
}

/** "RPE 5" or "No RPE" */
export function formatSessionRpe({ rpe }) {
  return rpe === null ? t('recordSummary.unrated') : t('protocol.rpe', { rpe });
}

/** "Readiness 75", or null when `readiness` is null. */
export function formatReadiness({ readiness }) {
  return readiness === null ? null : t('recordSummary.readiness', { readiness });
}

/** "124.3%" */
export function formatPercent(value) {
  return t('recordSummary.percent', { value });
}
