import AttemptList from '../../components/baseline/AttemptList';
import SetupNotice from '../../components/baseline/SetupNotice';
import AppText from '../../components/ui/AppText';
import Band from '../../components/ui/Band';
import { reopenLastAttempt, restartAttempts } from '../../domain/baselineDraft';
import { getAttemptSetup } from '../../domain/baselineTest';
import { t } from '../../utils/i18n';
import StepScreen from './StepScreen';

/** Explains a retry with more assistance after none of the attempts was held. */
export default function NoResultStep({ test }) {
  const { draft, profile, exit } = test;
  const restartedDraft = restartAttempts(draft, profile);
  const actions = [
    {
      label: t('baselineTest.noResult.retry'),
      variant: 'secondary',
      onPress: () => test.saveDraft(restartedDraft),
    },
    {
      label: t('baselineTest.noResult.stop'),
      isBusy: exit.isDiscarding,
      onPress: exit.discardTest,
    },
  ];

  return (
    <StepScreen draft={draft} actions={actions}>
      <Band
        color="bandNeutral"
        overline={t('baselineTest.noResult.overline')}
        title={t('baselineTest.noResult.title')}
        drawing="plate"
      >
        <AppText color="onBand">{t('baselineTest.noResult.summary')}</AppText>
      </Band>
      <SetupNotice
        setup={getAttemptSetup(restartedDraft.addedKg, profile)}
        units={profile.units}
        message={t('baselineTest.noResult.nextLoad')}
        onOpenSetupGuide={test.openSetupGuide}
      />
      <AttemptList
        attempts={draft.attempts}
        units={profile.units}
        onEditLast={() => test.editDraft(reopenLastAttempt(draft))}
      />
    </StepScreen>
  );
}
