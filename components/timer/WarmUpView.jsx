import { calculateSetup } from '../../domain/equipment';
import { countHangs } from '../../domain/timerPosition';
import { formatClock } from '../../utils/formatTime';
import { formatSetup } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import TimerView from './TimerView';

function formatStepTexts({ stepId }) {
  return {
    title: t(`warmUp.step.${stepId}.title`),
    headline: t(`warmUp.step.${stepId}.instruction`),
    caption: t('warmUp.skipStep'),
  };
}

function formatHangTexts({ phase, segment, timeline, canSkip }, profile) {
  const { hangIndex, loadKg } = segment;
  const counts = { number: hangIndex + 1, total: countHangs(timeline) };
  return {
    title: t(`timer.phase.${phase === 'setRest' ? 'rest' : phase}`),
    headline:
      loadKg === null
        ? t(`warmUp.feetOnFloor.${hangIndex}`)
        : formatSetup(calculateSetup(loadKg, profile), profile.units),
    caption: canSkip ? t('warmUp.beforeHang', counts) : t('warmUp.hang', counts),
  };
}

/** TimerView with the instructions for a `timer` that runs the result of `buildWarmUpTimeline`. */
export default function WarmUpView({ timer, profile }) {
  const texts =
    timer.phase === 'step' ? formatStepTexts(timer.segment) : formatHangTexts(timer, profile);
  return (
    <TimerView
      timer={timer}
      leftLabel={t('warmUp.title')}
      rightLabel={t('timer.timeLeft', { time: formatClock(timer.totalRemainingSec) })}
      longPressAction="skip"
      {...texts}
    />
  );
}
