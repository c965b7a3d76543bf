import Constants from 'expo-constants';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { t } from '../utils/i18n';

// Each identifier names a notification, its Android channel and its text. Scheduling under the same
// identifier replaces the pending notification, so there is never a duplicate.
const CHECK_IN_ID = 'checkIn';
const REST_END_ID = 'restEnd';

const IS_ANDROID = Platform.OS === 'android';
const ANDROID_12_API_LEVEL = 31;
// iOS truncates a trigger date to whole seconds, and rejects it unless it is then in the future.
const MIN_TRIGGER_DELAY_MS = 1000;

// While the app is open, the check-in reminder is silent and the timer plays its own rest-end cue.
setNotificationHandler({
  async handleNotification({ request }) {
    const isCheckIn = request.identifier === CHECK_IN_ID;
    return {
      shouldShowBanner: isCheckIn,
      shouldShowList: isCheckIn,
      shouldPlaySound: false,
      shouldSetBadge: false,
    };
  },
});

let pendingChanges = Promise.resolve();

/** Applies changes in call order. Otherwise a cancellation overtakes the scheduling before it. */
function enqueueChange(applyChange) {
  pendingChanges = pendingChanges.then(applyChange, applyChange);
  return pendingChanges;
}

/** Returns the channel with the user's settings applied, or null on iOS and before Android 8. */
async function createChannel(identifier) {
  if (!IS_ANDROID) return null;
  return setNotificationChannelAsync(identifier, {
    name: t(`notification.${identifier}.channel`),
    // High importance shows a banner over the app that the climber switched to.
    importance: identifier === REST_END_ID ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    enableVibrate: true,
  });
}

async function hasPermission() {
  // On Android, `granted` can be true while the app's notifications are disabled.
  const { status } = await getPermissionsAsync();
  return status === 'granted';
}

async function requestPermission() {
  // Android 13 shows the prompt only after a channel exists.
  await Promise.all([createChannel(CHECK_IN_ID), createChannel(REST_END_ID)]);
  const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status === 'granted' ? 'granted' : 'denied';
}

async function scheduleNotification(identifier, trigger) {
  if (!(await hasPermission())) return 'denied';
  const channel = await createChannel(identifier);
  if (channel?.importance === AndroidImportance.NONE) return 'denied';
  await scheduleNotificationAsync({
    identifier,
    content: {
      title: t(`notification.${identifier}.title`),
      body: t(`notification.${identifier}.body`),
      sound: true,
    },
    trigger: { ...trigger, channelId: identifier },
  });
  return 'scheduled';
}

function scheduleCheckIn(timeHHmm) {
  const [hour, minute] = timeHHmm.split(':').map(Number);
  const trigger = { type: SchedulableTriggerInputTypes.DAILY, hour, minute };
  return scheduleNotification(CHECK_IN_ID, trigger);
}

async function scheduleRestEnd(timestampMs) {
  if (timestampMs - Date.now() <= MIN_TRIGGER_DELAY_MS) return;
  const trigger = { type: SchedulableTriggerInputTypes.DATE, date: timestampMs };
  await scheduleNotification(REST_END_ID, trigger);
}

/** Removes both the pending notification and one that was already delivered. */
async function removeNotification(identifier) {
  await cancelScheduledNotificationAsync(identifier);
  await dismissNotificationAsync(identifier);
}

/** Calls `listener` once for each tap on the daily reminder, including one that launched the app. */
function subscribeToOpen(listener) {
  // A tap is stored before its event is sent, so reading only the stored tap delivers it once.
  function deliverStoredTap() {
    const response = getLastNotificationResponse();
    if (response?.notification.request.identifier !== CHECK_IN_ID) return;
    clearLastNotificationResponse();
    listener();
  }
  const subscription = addNotificationResponseReceivedListener(deliverStoredTap);
  deliverStoredTap();
  return () => subscription.remove();
}

/** Opens the Android settings screen for `action`, or the app's settings where there is none. */
function openSystemSettings(action, extras) {
  if (!IS_ANDROID) return Linking.openSettings();
  return Linking.sendIntent(action, extras).catch(() => Linking.openSettings());
}

function openNotificationSettings() {
  return openSystemSettings('android.settings.APP_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: Constants.expoConfig.android.package },
  ]);
}

/** `Reminders` on local notifications. Only `requestPermission` shows the system prompt. */
export const reminders = {
  hasPermission,
  requestPermission,
  schedule: (timeHHmm) => enqueueChange(() => scheduleCheckIn(timeHHmm)),
  cancel: () => enqueueChange(() => removeNotification(CHECK_IN_ID)),
  scheduleRestEnd: (timestampMs) => enqueueChange(() => scheduleRestEnd(timestampMs)),
  cancelRestEnd: () => enqueueChange(() => removeNotification(REST_END_ID)),
  subscribeToOpen,
  openNotificationSettings,
  /** Without this access a notification can be late. No API reports whether the user granted it. */
  needsExactAlarmAccess: IS_ANDROID && Platform.Version >= ANDROID_12_API_LEVEL,
  openExactAlarmSettings: () => openSystemSettings('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
