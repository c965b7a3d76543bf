import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';

/** Asks what happens to the finished attempts when the climber leaves a test. */
export default function LeaveTestSheet({ isRetest, isDiscarding, onLeave, onDiscard, onCancel }) {
  function handleClose() {
    if (!isDiscarding) onCancel();
  }

  const footer = (
    <>
      <Button label={t('baselineTest.leave.keep')} isDisabled={isDiscarding} onPress={onLeave} />
      <Button
        label={t('baselineTest.leave.discard')}
        variant="dangerText"
        isBusy={isDiscarding}
        onPress={onDiscard}
      />
      <Button
        label={t('baselineTest.leave.cancel')}
        variant="text"
        isDisabled={isDiscarding}
        onPress={onCancel}
      />
    </>
  );
  return (
    <BottomSheet title={t('baselineTest.leave.title')} onClose={handleClose} footer={footer}>
      <AppText color="textSecondary">
        {t(isRetest ? 'baselineTest.leave.retestMessage' : 'baselineTest.leave.message')}
      </AppText>
    </BottomSheet>
  );
}
