import AttemptBand from '../../components/baseline/AttemptBand';
import AttemptList from '../../components/baseline/AttemptList';
import AttemptLoadCard from '../../components/baseline/AttemptLoadCard';
import PainNotice from '../../components/baseline/PainNotice';
import { recordAttempt } from '../../domain/baselineDraft';
import { ATTEMPT_TIMING } from '../../domain/baselineTest';
import { formatDuration } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import StepScreen from './StepScreen';

/** Asks for the load of the attempt that just ended, and whether it was held. */
export default function AttemptResultStep({ test }) {
  const { draft, profile } = test;
  const isDisabled = draft.addedKg === null;
  const saveAttempt = (isHeld) => test.saveDraft(recordAttempt(draft, { isHeld, profile }));
  const actions = [
    {
      label: t('baselineTest.attemptResult.failed'),
      variant: 'secondary',
      isDisabled,
      onPress: () => saveAttempt(false),
    },
    {
      label: t('baselineTest.attemptResult.held', {
        duration: formatDuration(ATTEMPT_TIMING.hangSec),
      }),
      isDisabled,
      onPress: () => saveAttempt(true),
    },
  ];

  return (
    <StepScreen draft={draft} actions={actions}>
      <AttemptBand
        title={t('baselineTest.attemptResult.title')}
        attempts={draft.attempts}
        profile={profile}
      />
      <AttemptLoadCard
        addedKg={draft.addedKg}
        profile={profile}
        onChange={(addedKg) => test.editDraft({ addedKg })}
      />
      <AttemptList attempts={draft.attempts} units={profile.units} />
      <PainNotice onStop={test.exit.requestLeave} />
    </StepScreen>
  );
}
