import TimerView from '../../components/timer/TimerView';
import { calculateRepeaterSetup, REPEATER_TIMING } from '../../domain/baselineTest';
import { buildTimeline } from '../../domain/timeline';
import { useTimer } from '../../hooks/useTimer';
import { formatSetup } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';

const TIMELINE = buildTimeline(REPEATER_TIMING);

/** Runs the repeater until a tap, and counts its full hangs. */
export default function RepeaterTimerStep({ test }) {
  const { draft, profile } = test;
  const timer = useTimer(TIMELINE, {
    onEnd({ hasBegunHang, completedHangCount: repeaterReps }) {
      if (hasBegunHang) test.finishHang({ step: 'repeaterResult', repeaterReps });
      else test.openStep('repeaterSetup');
    },
  });

  return (
    <TimerView
      timer={timer}
      leftLabel={t('baselineTest.repeater.name')}
      rightLabel={t('baselineTest.repeaterTimer.count', { count: timer.completedHangCount })}
      headline={t('baselineTest.repeaterTimer.headline')}
      caption={formatSetup(calculateRepeaterSetup(draft.attempts, profile), profile.units)}
      tapAction="stop"
      hasProgressBar={false}
    />
  );
}
