import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import { formatDayPhrase, formatVisibleProtocolName } from '../../utils/formatDailyPlan';
import { t } from '../../utils/i18n';
import PromptCard from '../ui/PromptCard';

/** Asks for the RPE of a session from an earlier day. */
export default function UnratedSessionCard({ trainingData, onRate }) {
  const { unratedSession, restRecommendation, currentDate } = trainingData;
  return (
    <PromptCard
      icon={faGaugeHigh}
      title={t('today.unrated.title')}
      message={t('today.unrated.message', {
        name: formatVisibleProtocolName(unratedSession.protocolId, restRecommendation),
        day: formatDayPhrase(unratedSession.localDate, currentDate),
      })}
      acceptLabel={t('today.unrated.rate')}
      onAccept={onRate}
    />
  );
}
