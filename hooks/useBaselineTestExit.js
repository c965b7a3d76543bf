import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { getPreviousStep, hasFinishedHang, isTimerStep } from '../domain/baselineDraft';
import { discardBaselineDraft } from '../services/baseline';
import { useWriteAction } from './useWriteAction';

/**
 * The ways out of a baseline test. Back calls `onStepBack(step)` where the draft has a previous
 * step, and otherwise asks before input is lost. A running timer handles Back itself.
 */
export function useBaselineTestExit(draft, onStepBack) {
  const navigation = useNavigation();
  const discardAction = useWriteAction(discardBaselineDraft, { isSingleUse: true });
  const [isConfirming, setIsConfirming] = useState(false);
  const isLeavingRef = useRef(false);

  const previousStep = getPreviousStep(draft);
  const hasInput = hasFinishedHang(draft) || Object.keys(draft.profileChanges).length > 0;
  usePreventRemove(!isTimerStep(draft) && (previousStep !== null || hasInput), ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else if (previousStep !== null) onStepBack(previousStep);
    else setIsConfirming(true);
  });

  function leaveScreen(navigate) {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    setIsConfirming(false);
    navigate();
  }

  return {
    isConfirming,
    isDiscarding: discardAction.isPending,
    requestLeave: () => setIsConfirming(true),
    cancelLeave: () => setIsConfirming(false),
    leaveTest: () => leaveScreen(navigation.goBack),
    discardTest: () => discardAction.execute(undefined, () => leaveScreen(navigation.goBack)),
    returnToToday: () => leaveScreen(navigation.popToTop),
  };
}
