import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import PainNotice from '../../components/baseline/PainNotice';
import RepeaterBand from '../../components/baseline/RepeaterBand';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import NumberStepper from '../../components/ui/NumberStepper';
import { REPEATER_REPS } from '../../domain/limits';
import { t } from '../../utils/i18n';
import StepScreen from './StepScreen';

/** Shows the count of the repeater for the climber to correct. */
export default function RepeaterResultStep({ test }) {
  const { draft, profile } = test;
  const label = t('baselineTest.repeaterResult.count');
  const continueAction = {
    label: t('baselineTest.repeaterResult.continue'),
    isDisabled: draft.repeaterReps === null,
    onPress: () => test.saveDraft({ step: 'plan' }),
  };

  return (
    <StepScreen draft={draft} actions={[continueAction]}>
      <RepeaterBand title={t('baselineTest.repeaterResult.title')} profile={profile} />
      <Card title={label} subtitle={t('baselineTest.repeaterResult.hint')}>
        <NumberStepper
          label={label}
          value={draft.repeaterReps}
          range={REPEATER_REPS}
          unit={t('baselineTest.repeaterResult.unit', { count: draft.repeaterReps ?? 0 })}
          onChange={(repeaterReps) => test.editDraft({ repeaterReps })}
        />
      </Card>
      <PainNotice onStop={test.exit.requestLeave} />
      <Button
        label={t('baselineTest.repeaterResult.redo')}
        variant="secondary"
        icon={faRotateLeft}
        onPress={() => test.openStep('repeaterSetup')}
      />
    </StepScreen>
  );
}
