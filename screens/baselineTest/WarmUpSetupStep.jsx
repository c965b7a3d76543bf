import NumberedList from '../../components/ui/NumberedList';
import AppText from '../../components/ui/AppText';
import Band from '../../components/ui/Band';
import Card from '../../components/ui/Card';
import { prepareAttempt } from '../../domain/baselineDraft';
import { calculateDurationSec } from '../../domain/timeline';
import { countHangs } from '../../domain/timerPosition';
import { buildWarmUpTimeline } from '../../domain/warmUp';
import { formatDuration } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import StepScreen from './StepScreen';

function listInstructions(timeline) {
  const stepInstructions = timeline
    .filter(({ phase }) => phase === 'step')
    .map(({ stepId }) => t(`warmUp.step.${stepId}.instruction`));
  return [...stepInstructions, t('baselineTest.warmUp.pulls', { count: countHangs(timeline) })];
}

/** Outlines the warm-up, and starts or skips it. */
export default function WarmUpSetupStep({ test }) {
  const { draft, profile } = test;
  const timeline = buildWarmUpTimeline();
  const duration = formatDuration(calculateDurationSec(timeline));
  const actions = [
    {
      label: t('baselineTest.warmUp.skip'),
      variant: 'secondary',
      onPress: () => test.editDraft(prepareAttempt(draft, profile)),
    },
    { label: t('baselineTest.warmUp.start'), onPress: () => test.openStep('warmUpTimer') },
  ];

  return (
    <StepScreen draft={draft} actions={actions}>
      <Band
        overline={t('baselineTest.warmUp.overline', { duration })}
        title={t('baselineTest.warmUp.title')}
        drawing="stopwatch"
      >
        <AppText color="onBand">{t('baselineTest.warmUp.summary')}</AppText>
      </Band>
      <Card title={t('baselineTest.warmUp.stepsTitle')}>
        <NumberedList items={listInstructions(timeline)} />
      </Card>
    </StepScreen>
  );
}
