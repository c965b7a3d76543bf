import TimerView from '../../components/timer/TimerView';
import {
  ATTEMPT_TIMING,
  getAttemptSetup,
  MAX_ATTEMPT_COUNT,
  selectTestEdge,
} from '../../domain/baselineTest';
import { buildTimeline } from '../../domain/timeline';
import { useTimer } from '../../hooks/useTimer';
import { formatEdge } from '../../utils/formatTraining';
import { formatSetup } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';

const TIMELINE = buildTimeline(ATTEMPT_TIMING);

/** Times one attempt. Stopping before the hang begins does not use an attempt up. */
export default function AttemptTimerStep({ test }) {
  const { draft, profile } = test;
  const timer = useTimer(TIMELINE, {
    onEnd({ hasBegunHang }) {
      if (hasBegunHang) test.finishHang({ step: 'attemptResult' });
      else test.openStep('attemptSetup');
    },
  });
  const edge = formatEdge(selectTestEdge(profile.edgesMm));
  const position = { number: draft.attempts.length + 1, max: MAX_ATTEMPT_COUNT };

  return (
    <TimerView
      timer={timer}
      leftLabel={t('baselineTest.attempts.position', position)}

      headline={formatSetup(getAttemptSetup(draft.addedKg, profile), profile.units)}
      caption={t('baselineTest.attemptTimer.caption', { edge })}
      tapAction="stop"
      hasProgressBar={false}
    />
  );
}
