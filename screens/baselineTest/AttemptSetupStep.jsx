import AttemptBand from '../../components/baseline/AttemptBand';
import AttemptLoadCard from '../../components/baseline/AttemptLoadCard';
import SetupNotice from '../../components/baseline/SetupNotice';
import {
  ATTEMPT_REST_SEC,
  findBestAddedLoad,
  getAttemptSetup,
  suggestNextAttempt,
} from '../../domain/baselineTest';
import { t } from '../../utils/i18n';
import HangSetupScreen from './HangSetupScreen';

/** The rest before an attempt, with its suggested load and how to rig it. */
export default function AttemptSetupStep({ test }) {
  const { draft, profile } = test;
  const { attempts, addedKg } = draft;
  const suggestion = suggestNextAttempt(draft, profile);
  const isLimitFound = suggestion.reason === 'limitFound';
  const isSuggestedLoad = addedKg === suggestion.addedKg;

  const startAction = {
    label: t('baselineTest.attemptSetup.start'),
    variant: isLimitFound ? 'secondary' : 'primary',
    isDisabled: addedKg === null,
    onPress: () => test.openStep('attemptTimer'),
  };
  const finishAction = {
    label: t('baselineTest.attemptSetup.finish'),
    variant: isLimitFound ? 'primary' : 'secondary',
    onPress: () => test.saveDraft({ step: 'repeaterSetup' }),
  };

  return (
    <HangSetupScreen
      test={test}
      name={t('baselineTest.attempts.name', { number: attempts.length + 1 })}
      restSec={ATTEMPT_REST_SEC}
      band={
        <AttemptBand
          title={t('baselineTest.attemptSetup.title')}
          attempts={attempts}
          profile={profile}
        />
      }
      startAction={startAction}
      otherActions={findBestAddedLoad(attempts) === null ? [] : [finishAction]}
    >
      <AttemptLoadCard
        addedKg={addedKg}
        profile={profile}
        onChange={(nextAddedKg) => test.editDraft({ addedKg: nextAddedKg })}
      >
        {addedKg !== null && (
          <SetupNotice
            setup={getAttemptSetup(addedKg, profile)}
            units={profile.units}
            message={
              isSuggestedLoad ? t(`baselineTest.attemptSetup.advice.${suggestion.reason}`) : null
            }
            onOpenSetupGuide={test.openSetupGuide}
          />
        )}
      </AttemptLoadCard>
    </HangSetupScreen>
  );
}
