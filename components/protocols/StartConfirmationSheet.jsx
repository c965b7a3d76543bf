import { t } from '../../utils/i18n';
import ConfirmSheet from '../ui/ConfirmSheet';

/** Shows the pending confirmation of `sessionStart`, the result of `useSessionStart`. */
export default function StartConfirmationSheet({ sessionStart, children }) {
  const { confirmation, confirmStart, cancelStart } = sessionStart;
  if (confirmation === null) return null;
  return (
    <ConfirmSheet
      title={t(`startConfirmation.${confirmation}.title`)}
      message={t(`startConfirmation.${confirmation}.message`)}
      confirmLabel={t(`startConfirmation.${confirmation}.confirm`)}
      cancelLabel={t('startConfirmation.cancel')}
      isDestructive={confirmation === 'warningSigns'}
      onConfirm={confirmStart}
      onCancel={cancelStart}
    >
      {children}
    </ConfirmSheet>
  );
}
