import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { useState } from 'react';
import BackupPreview from '../components/data/BackupPreview';
import RestoreSteps from '../components/data/RestoreSteps';
import Button from '../components/ui/Button';
import ConfirmSheet from '../components/ui/ConfirmSheet';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { useBackupPicker } from '../hooks/useBackupPicker';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { restoreBackup } from '../services/restore';
import { formatBackupDate } from '../utils/formatBackup';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** Picks a backup file, shows what it holds or why it is refused, and restores it on request. */
export default function RestoreScreen({ navigation }) {
  const { baseline } = useTrainingData();
  const showToast = useShowToast();
  const { backup, refusal, isPicking, pickFile } = useBackupPicker();
  const restoreAction = useWriteAction(restoreBackup, { isSingleUse: true });
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPlan = baseline !== null;
  const hasPickedFile = backup !== null || refusal !== null;

  function handleRestore() {
    restoreAction.execute(backup, ({ wereRemindersDisabled }) => {
      const message = wereRemindersDisabled
        ? t('restoreBackup.restoredWithoutReminders')
        : t('restoreBackup.restored');
      setIsConfirming(false);
      showToast({ tone: 'success', message });
      // Without a previous plan, the navigation gate opens Today.
      if (hasPlan) navigation.popToTop();
    });
  }

  const pickButton = (
    <Button
      label={hasPickedFile ? t('restoreBackup.chooseAnotherFile') : t('restoreBackup.chooseFile')}
      variant={backup ? 'secondary' : 'primary'}
      icon={faFolderOpen}
      isBusy={isPicking}
      isDisabled={restoreAction.isPending}
      onPress={pickFile}
    />
  );
  const restoreButton = (
    <Button
      label={t('restoreBackup.action')}
      isBusy={restoreAction.isPending}
      isDisabled={isPicking}
      onPress={hasPlan ? () => setIsConfirming(true) : handleRestore}
    />
  );
  const footer = backup ? restoreButton : pickButton;

  return (
    <Screen title={t('restoreBackup.title')} onBack={navigation.goBack} footer={footer}>
      {!hasPickedFile && <RestoreSteps />}
      {backup && (
        <>
          <BackupPreview backup={backup} hasPlan={hasPlan} />
          {pickButton}
        </>
      )}
      {refusal && (
        <>
          <IllustratedMessage drawing="warningSign" {...refusal} />
          <Notice title={t('restoreBackup.refusal.unchanged')} />
        </>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('restoreBackup.confirmTitle')}
          message={t('restoreBackup.confirmMessage', { date: formatBackupDate(backup.createdOn) })}
          confirmLabel={t('restoreBackup.confirm')}
          isDestructive
          isBusy={restoreAction.isPending}
          onConfirm={handleRestore}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
