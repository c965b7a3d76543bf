import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';

/** Asks about the `count` hangs that began in the background. Closing it is not an answer. */
export default function UnconfirmedHangsSheet({ count, onConfirm, onRepeat, onClose }) {
  const footer = (
    <>
      <Button label={t('timer.unconfirmed.repeat', { count })} onPress={onRepeat} />
      <Button
        label={t('timer.unconfirmed.confirm', { count })}
        variant="text"
        onPress={onConfirm}
      />
    </>
  );
  return (
    <BottomSheet title={t('timer.unconfirmed.title', { count })} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{t('timer.unconfirmed.message')}</AppText>
    </BottomSheet>
  );
}
