import { revertSessionChange } from '../services/adjustments';
import { dismissInterruptionNotice } from '../services/sessions';
import { acceptSuggestion, dismissSuggestion } from '../services/suggestions';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';
import { useTrainingData } from './useTrainingData';
import { useWriteAction } from './useWriteAction';

/** Returns the handlers that answer the current suggestion and interruption notice. */
export function usePromptActions({ startRetest }) {
  const { suggestion, interruption } = useTrainingData();
  const showToast = useShowToast();
  const acceptAction = useWriteAction(acceptSuggestion);
  const dismissAction = useWriteAction(dismissSuggestion);
  const revertAction = useWriteAction(revertSessionChange);
  const acknowledgeAction = useWriteAction(dismissInterruptionNotice);

  function confirmPlanChange() {
    showToast({ tone: 'success', message: t('today.planUpdated') });
  }

  return {
    acceptSuggestion() {
      // Only a saved test ends a retest suggestion, so cancelling the test keeps it.
      if (suggestion.kind === 'retest') startRetest();
      else acceptAction.execute({ causeKeys: suggestion.causeKeys }, confirmPlanChange);
    },
    dismissSuggestion() {
      dismissAction.execute({ causeKeys: suggestion.causeKeys });
    },
    revertInterruption() {
      revertAction.execute({ sessionId: interruption.session.id }, confirmPlanChange);
    },
    dismissInterruption() {
      acknowledgeAction.execute({ sessionId: interruption.session.id });
    },
  };
}
