import WarmUpView from '../../components/timer/WarmUpView';
import { prepareAttempt } from '../../domain/baselineDraft';
import { buildWarmUpTimeline } from '../../domain/warmUp';
import { useTimer } from '../../hooks/useTimer';

const TIMELINE = buildWarmUpTimeline();

/** The timed warm-up. Finishing and skipping both lead to the first attempt. */
export default function WarmUpTimerStep({ test }) {
  const { draft, profile } = test;
  const timer = useTimer(TIMELINE, { onEnd: () => test.editDraft(prepareAttempt(draft, profile)) });
  return <WarmUpView timer={timer} profile={profile} />;
}
