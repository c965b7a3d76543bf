import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import SafetyRules from '../../components/baseline/SafetyRules';
import SetupGuideCard from '../../components/equipment/SetupGuideCard';
import AppText from '../../components/ui/AppText';
import Band from '../../components/ui/Band';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { getStepAfterSafety } from '../../domain/baselineDraft';
import { ATTEMPT_TIMING, isNovice, MAX_ATTEMPT_COUNT } from '../../domain/baselineTest';
import { formatDuration } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import StepScreen from './StepScreen';

/** What the test involves, who should not take it, and the grip. */
export default function SafetyStep({ test }) {
  const { draft, profile } = test;
  const confirmAction = {
    label: t('baselineTest.safety.confirm'),
    onPress: () => test.openStep(getStepAfterSafety(draft)),
  };

  return (
    <StepScreen draft={draft} actions={[confirmAction]}>
      <Band
        overline={t('baselineTest.safety.overline')}
        title={t('baselineTest.safety.title')}
        titleVariant="title"
        drawing="hangboard"
      >
        <AppText color="onBand">
          {t('baselineTest.safety.summary', {
            attemptCount: MAX_ATTEMPT_COUNT,
            duration: formatDuration(ATTEMPT_TIMING.hangSec),
          })}
        </AppText>
      </Band>
      {isNovice(profile) && (
        <Notice
          tone="warning"
          icon={faTriangleExclamation}
          title={t('baselineTest.safety.novice.title')}
          message={t('baselineTest.safety.novice.message')}
        />
      )}
      <SafetyRules />
      <SetupGuideCard topic="halfCrimp" />
      <Button
        label={t('baselineTest.safety.openGuide')}
        variant="secondary"
        icon={faBookOpen}
        onPress={test.openSetupGuide}
      />
    </StepScreen>
  );
}
