import { calculateSetup } from '../../domain/equipment';
import { formatDayPhrase } from '../../utils/formatDailyPlan';
import { formatProtocolName } from '../../utils/formatTraining';
import { formatAddedLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';

/**
 * Names the session above a pinned Start: "Max Strength · −3 kg assisted", or on a day off
 * "Next: Max Strength tomorrow".
 */
export function formatStartCaption({ protocolId, plannedDate }, trainingData) {
  const { protocolStates, profile, currentDate } = trainingData;
  const name = formatProtocolName(protocolId);
  if (plannedDate !== null && plannedDate > currentDate) {
    const day = formatDayPhrase(plannedDate, currentDate);
    return t('today.session.upcomingSummary', { name, day });
  }
  const { addedKg } = calculateSetup(protocolStates[protocolId].loadKg, profile);
  return t('today.session.summary', { name, load: formatAddedLoad(addedKg, profile.units) });
}
