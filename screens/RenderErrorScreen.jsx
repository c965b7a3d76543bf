import { useEffect } from 'react';
import Button from '../components/ui/Button';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import Screen from '../components/ui/Screen';
import { useEntitlement } from '../hooks/useEntitlement';
import { useFileShare } from '../hooks/useFileShare';
import { useServiceContext } from '../hooks/useServiceContext';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { shareBackup } from '../services/backup';
import { recoverInterruptedSession } from '../services/startup';
import { t } from '../utils/i18n';

/**
 * Replaces the navigator after a render error. It offers a backup, because Settings is out of reach
 * if the error repeats on Today.
 */
export default function RenderErrorScreen({ onReset }) {
  const { splash } = useServiceContext();
  const { hasAccess } = useEntitlement();
  const { baseline } = useTrainingData();
  const recoverAction = useWriteAction(recoverInterruptedSession);
  const { shareFile, isSharing } = useFileShare();
  const isTodayAvailable = hasAccess && baseline !== null;

  useEffect(() => {
    splash.hide();
  }, [splash]);

  const footer = (
    <>
      <Button
        label={isTodayAvailable ? t('common.backToToday') : t('renderError.backToStart')}
        isBusy={recoverAction.isPending}
        onPress={() => recoverAction.execute({}, onReset)}
      />
      {isTodayAvailable && (
        <Button
          label={t('backup.action')}
          variant="text"
          isBusy={isSharing}
          onPress={() => shareFile(shareBackup)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('common.appName')} footer={footer}>
      <IllustratedMessage
        drawing="tapedFinger"
        title={t('renderError.title')}
        message={t('renderError.message')}
      />
    </Screen>
  );
}
