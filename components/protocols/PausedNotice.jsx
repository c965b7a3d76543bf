import { faCirclePause } from '@fortawesome/free-solid-svg-icons/faCirclePause';
import { REST_PAIN_THRESHOLD, REST_READINESS_THRESHOLD } from '../../domain/readiness';
import { t } from '../../utils/i18n';
import Notice from '../ui/Notice';

/** Says why `restRecommendation` hides Max Strength, and when it returns. */
export default function PausedNotice({ restRecommendation, tone = 'band' }) {
  return (
    <Notice
      tone={tone}
      icon={faCirclePause}
      title={t('protocolList.paused.title')}
      message={t(`protocolList.paused.${restRecommendation.reason}`, {
        painThreshold: REST_PAIN_THRESHOLD,
        readinessThreshold: REST_READINESS_THRESHOLD,
      })}
    />
  );
}
