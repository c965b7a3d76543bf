import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';
import { useExclusiveTask } from './useExclusiveTask';
import { useServiceContext } from './useServiceContext';
import { useRefreshTrainingData } from './useTrainingData';

/**
 * Binds a write service to a screen. `execute(input, onSuccess)` runs it, refreshes the training
 * data and calls `onSuccess(result)`. A failure shows an error and leaves the screen as it was. Calls
 * are ignored while one is pending, and with `isSingleUse` also after one succeeded, which covers
 * the time that a form takes to slide away.
 */
export function useWriteAction(service, { isSingleUse = false } = {}) {
  const context = useServiceContext();
  const refreshTrainingData = useRefreshTrainingData();
  const showToast = useShowToast();
  const { runTask, isPending } = useExclusiveTask();

  function execute(input, onSuccess) {
    return runTask(async ({ retainLock }) => {
      let result;
      try {
        result = await service(context, input);
      } catch (error) {
        console.warn(`${service.name} failed and its transaction was rolled back`, error);
        showToast({ tone: 'danger', message: t('error.writeFailed') });
        return;
      }
      if (isSingleUse) retainLock();
      await refreshTrainingData();
      onSuccess?.(result);
    });
  }

  return { execute, isPending };
}
