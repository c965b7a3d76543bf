import { t } from '../../utils/i18n';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

/** Asks before an action. It is open while it is mounted, and cannot be cancelled while busy. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  function handleClose() {
    if (!isBusy) onCancel();
  }

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" isDisabled={isBusy} onPress={onCancel} />
    </>
  );
  return (
    <BottomSheet title={title} onClose={handleClose} footer={footer}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
