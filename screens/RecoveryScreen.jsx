import { useEffect, useState } from 'react';
import Button from '../components/ui/Button';
import ConfirmSheet from '../components/ui/ConfirmSheet';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import Screen from '../components/ui/Screen';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { classifyStartupError, deleteUnreadableDatabase } from '../services/startup';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/**
 * Replaces the app when the database does not open. `onRetry` resolves to whether it opened. A
 * database from a newer version is intact, so it cannot be deleted from here.
 */
export default function RecoveryScreen({ adapters, error, onRetry }) {
  const showToast = useShowToast();
  const { runTask, isPending } = useExclusiveTask();
  const [isConfirming, setIsConfirming] = useState(false);
  const reason = classifyStartupError(error);
  const isUnreadable = reason === 'unreadable';

  useEffect(() => {
    adapters.splash.hide();
  }, [adapters]);

  async function retryStartup() {
    const hasStarted = await onRetry();
    if (!hasStarted) showToast({ tone: 'danger', message: t('recovery.retryFailed') });
  }

  async function resetDatabase() {
    setIsConfirming(false);
    try {
      await deleteUnreadableDatabase(adapters);
    } catch (deletionError) {
      console.warn('deleteUnreadableDatabase failed; the file is unchanged', deletionError);
      showToast({ tone: 'danger', message: t('recovery.eraseFailed') });
      return;
    }
    await retryStartup();
  }

  const footer = (
    <>
      <Button label={t('common.retry')} isBusy={isPending} onPress={() => runTask(retryStartup)} />
      {isUnreadable && (
        <Button
          label={t('recovery.startAgain')}
          variant="dangerText"
          onPress={() => setIsConfirming(true)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('common.appName')} footer={footer}>
      <IllustratedMessage
        drawing={isUnreadable ? 'warningSign' : 'hangboard'}
        title={t(`recovery.${reason}.title`)}
        message={t(`recovery.${reason}.message`)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('recovery.confirmTitle')}
          message={t('recovery.confirmMessage')}
          confirmLabel={t('recovery.confirm')}
          isDestructive
          onConfirm={() => runTask(resetDatabase)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
