import { countDaysBetween } from '../domain/dates';
import { calculateAddedLoad } from '../domain/loads';
import { isProtocolHidden } from '../domain/readiness';
import { formatDate } from './formatTime';
import { formatProtocolName } from './formatTraining';
import { formatAddedLoad } from './formatWeight';
import { t } from './i18n';

const DAY_KEYS_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** The protocol's name, or "Heavy hangs" for a hidden one, which Today must not name. */
export function formatVisibleProtocolName(protocolId, restRecommendation) {
  if (isProtocolHidden(protocolId, restRecommendation)) return t('today.hiddenProtocol');
  return formatProtocolName(protocolId);
}

/** A date inside a sentence: "yesterday", "today", "tomorrow" or "on Wed 13 Jan". */
export function formatDayPhrase(localDate, currentDate) {
  const key = DAY_KEYS_BY_OFFSET[countDaysBetween(currentDate, localDate)] ?? 'other';
  return t(`today.day.${key}`, { date: formatDate(localDate, currentDate) });
}

/** "Max Strength · −3 kg assisted" */
export function formatSessionCaption({ protocolId, loadKg }, { bodyWeightKg, units }) {
  return t('today.session.summary', {
    name: formatProtocolName(protocolId),
    load: formatAddedLoad(calculateAddedLoad(loadKg, bodyWeightKg), units),
  });
}
