/**
 * An in-memory `Reminders`. `permission` is 'undetermined', 'granted' or 'denied', and
 * `promptResponse` is what the system prompt answers while it is undetermined.
 */
export function createFakeReminders({
  permission = 'undetermined',
  promptResponse = 'granted',
  needsExactAlarmAccess = false,
} = {}) {
  let openListener = null;
  let hasPendingOpen = false;

  function deliverPendingOpen() {
    if (!hasPendingOpen || openListener === null) return;
    hasPendingOpen = false;
    openListener();
  }

  const reminders = {
    permission,
    promptResponse,
    needsExactAlarmAccess,
    permissionRequestCount: 0,
    /** The times of the pending daily reminders. */
    scheduledTimes: [],
    restEndTimestampMs: null,
    openedSettings: [],
    /** Simulates a tap on the daily reminder, also before the app has launched. */
    tapReminder() {
      hasPendingOpen = true;
      deliverPendingOpen();
    },

    hasPermission: async () => reminders.permission === 'granted',
    async requestPermission() {
      reminders.permissionRequestCount += 1;
      if (reminders.permission === 'undetermined') reminders.permission = reminders.promptResponse;
      return reminders.permission;
    },
    async schedule(timeHHmm) {
      if (reminders.permission !== 'granted') return 'denied';
      reminders.scheduledTimes = [timeHHmm];
      return 'scheduled';
    },
    async cancel() {
      reminders.scheduledTimes = [];
    },
    async scheduleRestEnd(timestampMs) {
      reminders.restEndTimestampMs = timestampMs;
    },
    async cancelRestEnd() {
      reminders.restEndTimestampMs = null;
    },
    subscribeToOpen(listener) {
      openListener = listener;
      deliverPendingOpen();
      return () => {
        openListener = null;
      };
    },
    async openNotificationSettings() {
      reminders.openedSettings.push('notifications');
    },
    async openExactAlarmSettings() {
      reminders.openedSettings.push('exactAlarms');
    },
  };
  return reminders;
}
