import LeaveTestSheet from '../../components/baseline/LeaveTestSheet';
import DiscardSheet from '../../components/ui/DiscardSheet';
import { hasFinishedHang, isRetest } from '../../domain/baselineDraft';
import { useBaselineTest } from '../../hooks/useBaselineTest';
import AttemptResultStep from './AttemptResultStep';
import AttemptSetupStep from './AttemptSetupStep';
import AttemptTimerStep from './AttemptTimerStep';
import EquipmentStep from './EquipmentStep';
import NoResultStep from './NoResultStep';
import PlanStep from './PlanStep';
import ProfileStep from './ProfileStep';
import RepeaterResultStep from './RepeaterResultStep';
import RepeaterSetupStep from './RepeaterSetupStep';
import RepeaterTimerStep from './RepeaterTimerStep';
import SafetyStep from './SafetyStep';
import WarmUpSetupStep from './WarmUpSetupStep';
import WarmUpTimerStep from './WarmUpTimerStep';

const COMPONENTS_BY_STEP = {
  safety: SafetyStep,
  equipment: EquipmentStep,
  profile: ProfileStep,
  warmUpSetup: WarmUpSetupStep,
  warmUpTimer: WarmUpTimerStep,
  attemptSetup: AttemptSetupStep,
  attemptTimer: AttemptTimerStep,
  attemptResult: AttemptResultStep,
  noResult: NoResultStep,
  repeaterSetup: RepeaterSetupStep,
  repeaterTimer: RepeaterTimerStep,
  repeaterResult: RepeaterResultStep,
  plan: PlanStep,
};

/** Shows the current step. Each step receives `test`, the result of `useBaselineTest`. */
export default function BaselineTestFlow({ storedDraft }) {
  const test = useBaselineTest(storedDraft);
  const { draft, exit } = test;
  const Step = COMPONENTS_BY_STEP[draft.step];
  const discardGuard = {
    isConfirming: exit.isConfirming && !hasFinishedHang(draft),
    confirmDiscard: exit.leaveTest,
    cancelDiscard: exit.cancelLeave,
  };

  return (
    <>
      <Step test={test} />
      <DiscardSheet guard={discardGuard} />
      {exit.isConfirming && hasFinishedHang(draft) && (
        <LeaveTestSheet
          isRetest={isRetest(draft)}
          isDiscarding={exit.isDiscarding}
          onLeave={exit.leaveTest}
          onDiscard={exit.discardTest}
          onCancel={exit.cancelLeave}
        />
      )}
    </>
  );
}
