import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import BaselineStats from '../../components/baseline/BaselineStats';
import BaselineValuesCard from '../../components/baseline/BaselineValuesCard';
import ParameterChangesCard from '../../components/baseline/ParameterChangesCard';
import ProtocolBand from '../../components/protocols/ProtocolBand';
import WeeklyScheduleEditor from '../../components/schedule/WeeklyScheduleEditor';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { getTestResult, isRetest } from '../../domain/baselineDraft';
import { createProtocolStates } from '../../domain/protocols';
import { useTrainingData } from '../../hooks/useTrainingData';
import { useWriteAction } from '../../hooks/useWriteAction';
import { saveBaselineTest } from '../../services/baseline';
import { t } from '../../utils/i18n';
import { useShowToast } from '../../utils/toast';
import StepScreen from './StepScreen';

/** Previews the plan that the test gives, beside the current one for a retest, and saves it. */
export default function PlanStep({ test }) {
  const { draft, profile, exit } = test;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { currentDate, plan, protocolStates: currentStates } = useTrainingData();
  const saveAction = useWriteAction(saveBaselineTest, { isSingleUse: true });
  const [isEditingDays, setIsEditingDays] = useState(false);
  const closeDaysEditor = () => setIsEditingDays(false);

  const baseline = { ...getTestResult(draft, profile), localDate: currentDate };
  const { weeklySchedule } = isRetest(draft) ? plan : draft;

  function savePlan() {
    saveAction.execute(
      { ...baseline, weeklySchedule, profileChanges: draft.profileChanges },
      () => {
        showToast({ tone: 'success', message: t('baselineTest.plan.saved') });
        // After a first test, the navigation gate replaces this screen with Today.
        if (isRetest(draft)) exit.returnToToday();
      },
    );
  }

  function openWhy(protocolState) {
    const preview = { baseline, protocolState };
    navigation.navigate('Why', { topic: protocolState.protocolId, preview });
  }

  return (
    <StepScreen
      draft={draft}
      title={t(isRetest(draft) ? 'baselineTest.plan.retestTitle' : 'baselineTest.plan.title')}
      stageNumber={3}
      actions={[
        { label: t('baselineTest.plan.save'), isBusy: saveAction.isPending, onPress: savePlan },
      ]}
    >
      <BaselineStats baseline={baseline} />
      {isRetest(draft) && (
        <BaselineValuesCard
          baseline={baseline}
          previousBaseline={draft.previousBaseline}
          units={profile.units}
          currentDate={currentDate}
        />
      )}
      {Object.values(createProtocolStates(baseline)).map((protocolState) => (
        <ProtocolBand
          key={protocolState.protocolId}
          protocolState={protocolState}
          profile={profile}
          weeklySchedule={weeklySchedule}
          onOpenWhy={() => openWhy(protocolState)}
          onOpenSetupGuide={() => test.openSetupGuide(protocolState.loadKg)}
        >
          {isRetest(draft) && (
            <ParameterChangesCard
              protocolState={protocolState}
              previousState={currentStates[protocolState.protocolId]}
              units={profile.units}
            />
          )}
        </ProtocolBand>
      ))}
      {isRetest(draft) ? (
        <>
          <Notice message={t('baselineTest.plan.retestNote')} />
          <Button
            label={t('baselineTest.plan.keepCurrent')}
            variant="secondary"
            onPress={exit.requestLeave}
          />
        </>
      ) : (
        <Button
          label={t('baselineTest.plan.changeDays')}
          variant="secondary"
          icon={faCalendarDays}
          onPress={() => setIsEditingDays(true)}
        />
      )}
      {isEditingDays && (
        <BottomSheet
          title={t('baselineTest.plan.days')}
          onClose={closeDaysEditor}
          footer={<Button label={t('common.done')} onPress={closeDaysEditor} />}
        >
          <WeeklyScheduleEditor
            weeklySchedule={weeklySchedule}
            onChange={(nextSchedule) => test.editDraft({ weeklySchedule: nextSchedule })}
          />
        </BottomSheet>
      )}
    </StepScreen>
  );
}
