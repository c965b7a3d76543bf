import { isProtocolHidden } from '../domain/readiness';
import { formatDate, getRelativeDayKey } from './formatTime';
import { formatProtocolName } from './formatTraining';
import { t } from './i18n';

/** The protocol's name, or "Heavy hangs" for a hidden one, which Today must not name. */
export function formatVisibleProtocolName(protocolId, restRecommendation) {
  if (isProtocolHidden(protocolId, restRecommendation)) return t('today.hiddenProtocol');
  return formatProtocolName(protocolId);
}

/** A date inside a sentence: "yesterday", "today", "tomorrow" or "on Wed 13 Jan". */
export function formatDayPhrase(localDate, currentDate) {
  const key = getRelativeDayKey(localDate, currentDate) ?? 'other';
  return t(`today.day.${key}`, { date: formatDate(localDate, currentDate) });
}
