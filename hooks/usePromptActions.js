import { revertSessionChange } from '../services/adjustments';
import { dismissInterruptionNotice } from '../services/sessions';
import { acceptSuggestion, dismissSuggestion } from '../services/suggestions';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useTrainingData } from './useTrainingData';
import { useWriteAction } from './useWriteAction';

/** Returns the handlers that answer the current suggestion and interruption notice. */
export function usePromptActions({ startRetest }) {
  const { suggestion, interruption } = useTrainingData();
  const showToast = useShowToast();
  const { isInputLocked, lockInput } = useDoubleTapGuard();
  const acceptAction = useWriteAction(acceptSuggestion);
  const dismissAction = useWriteAction(dismissSuggestion);
  const revertAction = useWriteAction(revertSessionChange);
  const acknowledgeAction = useWriteAction(dismissInterruptionNotice);

  function submitAnswer(action, input, onSuccess) {
    if (isInputLocked()) return;
    action.execute(input, () => {
      // The next prompt appears after the write, so the lock counts from then.
      lockInput();
      onSuccess?.();
    });
  }

  function confirmPlanChange() {
    showToast({ tone: 'success', message: t('today.planUpdated') });
  }

  return {
    acceptSuggestion() {
      submitAnswer(acceptAction, { causeKeys: suggestion.causeKeys }, confirmPlanChange);
    },
    /** Stores nothing: only a saved test ends the suggestion, so cancelling the test keeps it. */
    acceptRetest() {
      if (!isInputLocked()) startRetest();
    },
    dismissSuggestion() {
      submitAnswer(dismissAction, { causeKeys: suggestion.causeKeys });
    },
    revertInterruption() {
      submitAnswer(revertAction, { sessionId: interruption.session.id }, confirmPlanChange);
    },
    dismissInterruption() {
      submitAnswer(acknowledgeAction, { sessionId: interruption.session.id });
    },
  };
}
