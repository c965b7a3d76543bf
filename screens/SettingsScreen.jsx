import { useState } from 'react';
import StartConfirmationSheet from '../components/protocols/StartConfirmationSheet';
import BodyWeightSheet from '../components/settings/BodyWeightSheet';
import DataSettings from '../components/settings/DataSettings';
import ProfileSettings from '../components/settings/ProfileSettings';
import ReminderSettings from '../components/settings/ReminderSettings';
import ReminderSheet from '../components/settings/ReminderSheet';
import TrainingSettings from '../components/settings/TrainingSettings';
import UnitsSheet from '../components/settings/UnitsSheet';
import ConfirmSheet from '../components/ui/ConfirmSheet';
import Screen from '../components/ui/Screen';
import { useEntitlement } from '../hooks/useEntitlement';
import { useServiceContext } from '../hooks/useServiceContext';
import { useSessionStart } from '../hooks/useSessionStart';
import { useSystemSettings } from '../hooks/useSystemSettings';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { saveProfile } from '../services/profile';
import { saveCheckInReminder, saveRestReminder } from '../services/reminders';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** The profile, training options, reminders, subscription and stored data. */
export default function SettingsScreen({ navigation }) {
  const { reminders, TimePicker } = useServiceContext();
  const trainingData = useTrainingData();
  const { entitlement } = useEntitlement();
  const sessionStart = useSessionStart();
  const systemSettings = useSystemSettings();
  const showToast = useShowToast();
  const profileWrite = useWriteAction(saveProfile);
  const checkInReminderWrite = useWriteAction(saveCheckInReminder);
  const restReminderWrite = useWriteAction(saveRestReminder);
  const [sheetName, setSheetName] = useState(null);
  const { profile, protocolStates } = trainingData;

  const closeSheet = () => setSheetName(null);
  const saveAndCloseSheet = (fields) => profileWrite.execute(fields, closeSheet);

  // The hint under the reminder rows can be scrolled out of view, so a denial is also a toast.
  function reportDenial() {
    showToast({ tone: 'danger', message: t('settings.notificationsDenied.toast') });
  }

  function changeCheckInReminder({ reminderTime }) {
    checkInReminderWrite.execute({ reminderTime }, ({ wasDenied }) => {
      closeSheet();
      if (wasDenied) reportDenial();
    });
  }

  function changeRestReminder(isRestReminderEnabled) {
    restReminderWrite.execute({ isRestReminderEnabled }, ({ wasDenied }) => {
      if (wasDenied) {
        reportDenial();
      } else if (isRestReminderEnabled && reminders.needsExactAlarmAccess) {
        setSheetName('exactAlarms');
      }
    });
  }

  function confirmExactAlarms() {
    closeSheet();
    systemSettings.openExactAlarmSettings();
  }

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ProfileSettings
        profile={profile}
        onEditBodyWeight={() => setSheetName('bodyWeight')}
        onEditUnits={() => setSheetName('units')}
        onEditEquipment={() => navigation.navigate('Equipment')}
      />
      <TrainingSettings
        trainingData={trainingData}
        isRetestAvailable={sessionStart.isRetestAvailable}
        onEditSchedule={() => navigation.navigate('Schedule')}
        onRetest={() => sessionStart.startRetest()}
        onChangeSound={(isSoundEnabled) => profileWrite.execute({ isSoundEnabled })}
      />
      <ReminderSettings
        profile={profile}
        needsExactAlarmAccess={reminders.needsExactAlarmAccess}
        onEditCheckInReminder={() => setSheetName('checkInReminder')}
        onChangeRestReminder={changeRestReminder}
        onOpenExactAlarmSettings={systemSettings.openExactAlarmSettings}
        onOpenNotificationSettings={systemSettings.openNotificationSettings}
      />
      <DataSettings
        productId={entitlement.productId}
        onManageSubscription={() => systemSettings.openSubscriptionSettings(entitlement.productId)}
        onNavigate={navigation.navigate}
      />

      {sheetName === 'bodyWeight' && (
        <BodyWeightSheet
          profile={profile}
          protocolStates={protocolStates}
          isSaving={profileWrite.isPending}
          onSave={saveAndCloseSheet}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'units' && (
        <UnitsSheet profile={profile} onSave={saveAndCloseSheet} onClose={closeSheet} />
      )}
      {sheetName === 'checkInReminder' && (
        <ReminderSheet
          reminderTime={profile.reminderTime}
          TimePicker={TimePicker}
          isSaving={checkInReminderWrite.isPending}
          onSave={changeCheckInReminder}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'exactAlarms' && (
        <ConfirmSheet
          title={t('settings.exactAlarms.title')}
          message={t('settings.exactAlarms.message')}
          confirmLabel={t('settings.openSystemSettings')}
          cancelLabel={t('settings.exactAlarms.later')}
          onConfirm={confirmExactAlarms}
          onCancel={closeSheet}
        />
      )}
      <StartConfirmationSheet sessionStart={sessionStart} />
    </Screen>
  );
}
