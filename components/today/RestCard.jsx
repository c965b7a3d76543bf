import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { REST_PAIN_THRESHOLD, REST_READINESS_THRESHOLD } from '../../domain/readiness';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import NextSessionSummary from './NextSessionSummary';

function formatReason({ reason, tweak }) {
  return t(`today.rest.${reason}`, {
    finger: tweak && t(`finger.name.${tweak.finger}`),
    painThreshold: REST_PAIN_THRESHOLD,
    readinessThreshold: REST_READINESS_THRESHOLD,
  });
}

/** Recommends rest, says why, and offers the override. */
export default function RestCard({ trainingData, onOverride }) {
  return (
    <Band
      color="bandNeutral"
      overline={t('today.rest.overline')}
      title={t('today.rest.title')}
      drawing="moon"
    >
      <AppText color="onBand">{formatReason(trainingData.restRecommendation)}</AppText>
      {trainingData.trainingStreak > 0 && (
        <Row>
          <Tag tone="band" icon={faShieldHalved} label={t('today.rest.streakIsSafe')} />
        </Row>
      )}
      <NextSessionSummary trainingData={trainingData} />
      <Button label={t('today.rest.override')} variant="onBand" onPress={onOverride} />
    </Band>
  );
}
