import { useState } from 'react';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';

const DEFAULT_REMINDER_TIME = '08:00';

/** Sets the time of the daily check-in reminder. `reminderTime` is null while it is off. */
export default function ReminderSheet({ reminderTime, TimePicker, isSaving, onSave, onClose }) {
  const [selectedTime, setSelectedTime] = useState(reminderTime ?? DEFAULT_REMINDER_TIME);
  const isOn = reminderTime !== null;

  const footer = (
    <>
      <Button
        label={isOn ? t('common.save') : t('settings.checkInReminder.turnOn')}
        isBusy={isSaving}
        onPress={() => onSave({ reminderTime: selectedTime })}
      />
      {isOn && (
        <Button
          label={t('settings.checkInReminder.turnOff')}
          variant="text"
          onPress={() => onSave({ reminderTime: null })}
        />
      )}
    </>
  );

  return (
    <BottomSheet title={t('settings.checkInReminder.label')} onClose={onClose} footer={footer}>
      <TimePicker value={selectedTime} onChange={setSelectedTime} />
      <AppText color="textSecondary">{t('settings.checkInReminder.explanation')}</AppText>
    </BottomSheet>
  );
}
