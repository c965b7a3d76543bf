import { calculateSetup } from '../../domain/equipment';
import { formatClock, formatDuration } from '../../utils/formatTime';
import { formatEdge } from '../../utils/formatTraining';
import { formatSetup, formatSignedWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import TimerView from './TimerView';

/** With one rep a set, the rest between sets is the only rest. */
function getPhaseKey(phase, { reps }) {
  return phase === 'setRest' && reps === 1 ? 'rest' : phase;
}

function formatNextSegment(segment, protocolState) {
  if (segment === null) return t('sessionTimer.lastHang');
  const duration = formatDuration(segment.durationSec);
  return t(`sessionTimer.next.${getPhaseKey(segment.phase, protocolState)}`, { duration });
}

function formatLoadAndEdge({ addedKg }, edgeMm, units) {
  const load = addedKg === 0 ? t('sessionTimer.bodyWeight') : formatSignedWeight(addedKg, units);
  return t('sessionTimer.loadAndEdge', { load, edge: formatEdge(edgeMm) });
}

function formatInstructions({ timer, protocolState, profile }) {
  const { isPaused, phase, segment, nextSegment, canSkip } = timer;
  const { loadKg, edgeMm, reps, hangSec } = protocolState;
  const nextSegmentText = formatNextSegment(nextSegment, protocolState);
  // A climber who pauses in Prepare is setting up the load, so its sentence stays.
  if (isPaused && segment.phase !== 'prepare') {
    const headline = t(`timer.phase.${getPhaseKey(segment.phase, protocolState)}`);
    return { headline, caption: nextSegmentText };
  }

  if (phase === 'setRest') {
    return {
      headline: t('sessionTimer.nextSet', { count: reps, duration: formatDuration(hangSec) }),
      caption: canSkip ? t('timer.skipRest') : t('sessionTimer.form'),
    };
  }

  const setup = calculateSetup(loadKg, profile);
  const headline = formatLoadAndEdge(setup, edgeMm, profile.units);
  if (phase === 'prepare') return { headline, caption: formatSetup(setup, profile.units) };
  return { headline, caption: canSkip ? t('timer.skipRest') : nextSegmentText };
}

/** TimerView with the set, rep, load and next phase of a session of `protocolState`. */
export default function SessionTimerView({ timer, protocolState, profile }) {
  const { phase, segment, totalRemainingSec } = timer;
  const { sets, reps } = protocolState;
  const rightLabel =
    phase === 'setRest' || reps === 1
      ? t('timer.timeLeft', { time: formatClock(totalRemainingSec) })
      : t('sessionTimer.rep', { number: segment.repIndex + 1, total: reps });

  return (
    <TimerView
      timer={timer}
      leftLabel={t('sessionTimer.set', { number: segment.setIndex + 1, total: sets })}
      rightLabel={rightLabel}
      title={t(`timer.phase.${getPhaseKey(phase, protocolState)}`)}
      {...formatInstructions({ timer, protocolState, profile })}
    />
  );
}
