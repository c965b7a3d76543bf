import { useState } from 'react';
import AttemptList from '../../components/baseline/AttemptList';
import PainNotice from '../../components/baseline/PainNotice';
import { calculateRemainingRestSec, reopenLastAttempt } from '../../domain/baselineDraft';
import { useServiceContext } from '../../hooks/useServiceContext';
import { t } from '../../utils/i18n';
import RestCountdown from './RestCountdown';
import StepScreen from './StepScreen';

/**
 * The frame of a step that precedes the hang `name`. Until `restSec` have passed since the last
 * hang, a countdown replaces `band` and a skip button replaces `startAction`.
 */
export default function HangSetupScreen({
  test,
  name,
  restSec,
  band,
  startAction,
  otherActions = [],
  children,
}) {
  const { draft, profile } = test;
  const { clock } = useServiceContext();
  const [countdownSec, setCountdownSec] = useState(() =>
    calculateRemainingRestSec(draft, { restSec, timestampMs: clock.getTimestampMs() }),
  );
  const isResting = countdownSec > 0;
  const endRest = () => setCountdownSec(0);
  const skipAction = { label: t('baselineTest.rest.skip'), variant: 'secondary', onPress: endRest };

  return (
    <StepScreen draft={draft} actions={[...otherActions, isResting ? skipAction : startAction]}>
      {isResting ? (
        <RestCountdown durationSec={countdownSec} nextName={name} onEnd={endRest} />
      ) : (
        band
      )}
      {children}
      <AttemptList
        attempts={draft.attempts}
        units={profile.units}
        onEditLast={() => test.editDraft(reopenLastAttempt(draft))}
      />
      <PainNotice onStop={test.exit.requestLeave} />
    </StepScreen>
  );
}
