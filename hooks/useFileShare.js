import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';
import { useExclusiveTask } from './useExclusiveTask';
import { useServiceContext } from './useServiceContext';

/**
 * `shareFile(service, input)` runs a service that opens the share sheet, one at a time. It reports
 * only failure, because the sheet resolves in the same way after a save and after a cancel.
 */
export function useFileShare() {
  const context = useServiceContext();
  const showToast = useShowToast();
  const { runTask, isPending } = useExclusiveTask();

  async function shareFile(service, input) {
    try {
      await runTask(() => service(context, input));
    } catch (error) {
      console.warn(`${service.name} failed; no data was changed`, error);
      showToast({ tone: 'danger', message: t('backup.shareFailed') });
    }
  }

  return { shareFile, isSharing: isPending };
}
