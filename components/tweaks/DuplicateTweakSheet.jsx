import { TWEAK_REDUCTION_PERCENT } from '../../domain/progression';
import { formatTweakName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import FieldError from '../ui/FieldError';

/** Asks whether a tweak at the location of the active `tweak` is a pain update or a new injury. */
export default function DuplicateTweakSheet({
  tweak,
  canMergeNotes,
  isBusy,
  onUpdatePain,
  onLogNewInjury,
  onClose,
}) {
  function handleClose() {
    if (!isBusy) onClose();
  }

  const footer = (
    <>
      <Button
        label={t('tweak.duplicate.painUpdate')}
        isDisabled={isBusy || !canMergeNotes}
        onPress={onUpdatePain}
      />
      <Button
        label={t('tweak.duplicate.newInjury')}
        variant="text"
        isDisabled={isBusy}
        onPress={onLogNewInjury}
      />
    </>
  );
  return (
    <BottomSheet title={t('tweak.duplicate.title')} onClose={handleClose} footer={footer}>
      <AppText color="textSecondary">
        {t('tweak.duplicate.message', {
          name: formatTweakName(tweak),
          percent: TWEAK_REDUCTION_PERCENT,
        })}
      </AppText>
      {!canMergeNotes && <FieldError message={t('tweak.duplicate.noteTooLong')} />}
    </BottomSheet>
  );
}
