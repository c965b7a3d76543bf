// The native side of expo-notifications 57: its permissions, channel, scheduler, presenter, emitter
// and handler modules, in Swift and Kotlin.

import { Platform } from 'react-native';
import { createNativeError, installNativeModule } from './installNativeModule';

// The jest-expo presets identify themselves as Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const IS_IOS = Platform.OS === 'ios';
const IMPORTANCE_NONE = 2;

/** The simulated notification system, which tests set and read. */
export const system = {};

beforeEach(() => {
  Object.assign(system, {
    permission: 'granted',
    promptResponse: 'granted',
    promptCount: 0,
    /** Android's app-wide switch, which is separate from the runtime permission. */
    areNotificationsEnabled: true,
    blockedChannelIds: [],
    channels: {},
    pendingRequests: [],
    deliveredRequests: [],
    isSchedulingFailing: false,
    lastResponse: null,
  });
});

async function getPermissionsAsync() {
  const granted = system.permission === 'granted';
  const canAskAgain = system.permission !== 'denied';
  if (IS_IOS) return { status: system.permission, granted, canAskAgain };
  // Android 13 also reports 'denied' before the first prompt.
  const status = granted && system.areNotificationsEnabled ? 'granted' : 'denied';
  return { status, granted, canAskAgain };
}

function omitRequest(requests, identifier) {
  return requests.filter((request) => request.identifier !== identifier);
}

function isPastTrigger({ type, timestamp }) {
  if (type !== 'date') return false;
  const triggerMs = IS_IOS ? Math.floor(timestamp / 1000) * 1000 : timestamp;
  return triggerMs <= Date.now();
}

installNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync,
  async requestPermissionsAsync() {
    const canPrompt = IS_IOS || Object.keys(system.channels).length > 0;
    if (system.permission === 'undetermined' && canPrompt) {
      system.promptCount += 1;
      system.permission = system.promptResponse;
    }
    return getPermissionsAsync();
  },
});

installNativeModule('ExpoNotificationChannelManager', {
  async setNotificationChannelAsync(id, channel) {
    const importance = system.blockedChannelIds.includes(id) ? IMPORTANCE_NONE : channel.importance;
    system.channels[id] = { ...channel, id, importance };
    return system.channels[id];
  },
});

installNativeModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (system.isSchedulingFailing || (IS_IOS && isPastTrigger(trigger))) {
      throw createNativeError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', 'Failed to schedule');
    }
    system.pendingRequests = omitRequest(system.pendingRequests, identifier);
    if (!isPastTrigger(trigger)) system.pendingRequests.push({ identifier, content, trigger });
    return identifier;
  },
  async cancelScheduledNotificationAsync(identifier) {
    system.pendingRequests = omitRequest(system.pendingRequests, identifier);
  },
});

installNativeModule('ExpoNotificationPresenter', {
  async dismissNotificationAsync(identifier) {
    system.deliveredRequests = omitRequest(system.deliveredRequests, identifier);
  },
});

// The library needs these two when it is imported.
installNativeModule('ExpoNotificationChannelGroupManager', {});
installNativeModule('NotificationsServerRegistrationModule', {
  getRegistrationInfoAsync: async () => null,
});

const responseEmitter = installNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse() {
    system.lastResponse = null;
  },
});

const handlerEmitter = installNativeModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: async (id, behavior) => handlerEmitter.emit(`handled:${id}`, behavior),
});

/** Sends the event for a tap that `storeTap` stored. */
export function emitTap(response) {
  responseEmitter.emit('onDidReceiveNotificationResponse', response);
}

/** Stores a tap on the notification of `request`, as the native module does before its event. */
export function storeTap(request) {
  const actionIdentifier = 'expo.modules.notifications.actions.DEFAULT';
  system.lastResponse = { actionIdentifier, notification: { date: Date.now(), request } };
  return system.lastResponse;
}

/** Triggers `request` while the app is open, and returns the behaviour that the app chose. */
export function triggerInForeground(request) {
  const id = request.identifier;
  return new Promise((resolve) => {
    handlerEmitter.once(`handled:${id}`, resolve);
    handlerEmitter.emit('onHandleNotification', { id, notification: { request } });
  });
}
