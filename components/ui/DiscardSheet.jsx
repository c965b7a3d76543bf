import { t } from '../../utils/i18n';
import ConfirmSheet from './ConfirmSheet';

/** Asks before unsaved input is lost. `guard` is the result of `useDiscardGuard`. */
export default function DiscardSheet({ guard }) {
  if (!guard.isConfirming) return null;
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
