import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { t } from '../../utils/i18n';
import Button from '../ui/Button';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import ToggleRow from '../ui/ToggleRow';

/** The Settings rows for both reminders, with the system permissions that they depend on. */
export default function ReminderSettings({
  profile,
  needsExactAlarmAccess,
  onEditCheckInReminder,
  onChangeRestReminder,
  onOpenExactAlarmSettings,
  onOpenNotificationSettings,
}) {
  return (
    <>
      <ListGroup title={t('settings.group.reminders')}>
        <ListRow
          icon={faBell}
          label={t('settings.checkInReminder.label')}
          value={profile.reminderTime ?? t('settings.checkInReminder.off')}
          onPress={onEditCheckInReminder}
        />
        <ToggleRow
          icon={faStopwatch}
          label={t('settings.restReminder.label')}
          description={t('settings.restReminder.description')}
          isOn={profile.isRestReminderEnabled}
          onChange={onChangeRestReminder}
        />
        {/* No API reports whether exact alarms are allowed, so this row stays available. */}
        {profile.isRestReminderEnabled && needsExactAlarmAccess && (
          <ListRow
            icon={faClock}
            label={t('settings.exactAlarms.label')}
            description={t('settings.exactAlarms.description')}
            onPress={onOpenExactAlarmSettings}
          />
        )}
      </ListGroup>
      {profile.wasNotificationDenied && (
        <>
          <Notice
            tone="warning"
            icon={faBellSlash}
            title={t('settings.notificationsDenied.title')}
            message={t('settings.notificationsDenied.message')}
          />
          <Button
            label={t('settings.openSystemSettings')}
            variant="secondary"
            onPress={onOpenNotificationSettings}
          />
        </>
      )}
    </>
  );
}
