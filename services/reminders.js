// Scheduling runs inside the database queue. Android reports a foreground event after its permission
// prompt, so a sync and a save overlap, and the sync must not apply a profile that is out of date.

import { selectProfile, updateProfile } from '../database/profile';

/** Schedules or cancels the daily reminder, and returns whether it is scheduled. */
async function applyReminderTime(reminders, reminderTime) {
  const isScheduled =
    reminderTime !== null && (await reminders.schedule(reminderTime)) === 'scheduled';
  if (!isScheduled) await reminders.cancel();
  return isScheduled;
}

/** Returns the profile fields that the system's notification settings change, or null. */
function getPermissionChanges(profile, { hasPermission, isScheduled }) {
  if (profile.isRestReminderEnabled && !hasPermission) {
    return { reminderTime: null, isRestReminderEnabled: false, wasNotificationDenied: true };
  }
  // Android can also block the daily reminder's channel alone, while the permission is granted.
  if (profile.reminderTime !== null && !isScheduled) {
    return { reminderTime: null, wasNotificationDenied: true };
  }
  return profile.wasNotificationDenied && hasPermission ? { wasNotificationDenied: false } : null;
}

async function applyStoredSettings(connection, reminders) {
  const profile = await selectProfile(connection);
  const isScheduled = await applyReminderTime(reminders, profile?.reminderTime ?? null);
  const hasPermission = await reminders.hasPermission();
  const changes = profile && getPermissionChanges(profile, { hasPermission, isScheduled });
  if (changes === null) return { hasProfileChanged: false, wasDenied: false };

  await updateProfile(connection, changes);
  return { hasProfileChanged: true, wasDenied: changes.wasNotificationDenied };
}

/**
 * Makes the scheduled daily reminder match the stored profile, without a permission prompt. Missing
 * permission turns both reminders off. Returns `{ hasProfileChanged, wasDenied }`, where `wasDenied`
 * means that this call turned a reminder off.
 */
export function syncReminders({ database, reminders }) {
  return database.write((connection) => applyStoredSettings(connection, reminders));
}

/** Cancels the daily reminder but keeps its stored time, for the next `syncReminders`. */
export function suspendCheckInReminder({ database, reminders }) {
  return database.read(() => reminders.cancel());
}

async function saveReminderSettings(context, changes) {
  try {
    return await context.database.write(async (connection) => {
      await updateProfile(connection, changes);
      return applyStoredSettings(connection, context.reminders);
    });
  } catch (error) {
    // The rollback restores the profile, but not a notification that was already rescheduled.
    await syncReminders(context);
    throw error;
  }
}

/** `reminderTime` is `HH:mm`, or null to turn the reminder off. Resolves like `syncReminders`. */
export async function saveCheckInReminder(context, { reminderTime }) {
  if (reminderTime !== null) await context.reminders.requestPermission();
  return saveReminderSettings(context, { reminderTime });
}

/** Stores the setting that the timer schedules from. Resolves like `syncReminders`. */
export async function saveRestReminder(context, { isRestReminderEnabled }) {
  if (isRestReminderEnabled) await context.reminders.requestPermission();
  return saveReminderSettings(context, { isRestReminderEnabled });
}
