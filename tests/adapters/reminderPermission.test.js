import { system } from './nativeModules/expoNotifications';
import { Linking } from 'react-native';
import { reminders } from '../../adapters/reminders';
import { describeOnPlatform } from '../helpers/describeOnPlatform';

// A native build embeds app.json.
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

beforeEach(() => {
  Linking.openSettings.mockReset().mockResolvedValue();
  Linking.sendIntent.mockReset().mockResolvedValue();
});

test.each([
  ['granted', true],
  ['undetermined', false],
  ['denied', false],
])('hasPermission with the permission %s is %s', async (permission, expectedResult) => {
  system.permission = permission;

  expect(await reminders.hasPermission()).toBe(expectedResult);
});

test.each(['granted', 'denied'])('requestPermission returns the answer %s', async (answer) => {
  Object.assign(system, { permission: 'undetermined', promptResponse: answer });

  expect(await reminders.requestPermission()).toBe(answer);
  expect(system.promptCount).toBe(1);
});

test('requestPermission returns denied when the system no longer prompts', async () => {
  system.permission = 'denied';

  expect(await reminders.requestPermission()).toBe('denied');
});

test.each(['undetermined', 'denied'])(
  'schedule is denied with the permission %s',
  async (permission) => {
    system.permission = permission;

    expect(await reminders.schedule('19:00')).toBe('denied');
    expect(system.pendingRequests).toEqual([]);
  },
);

test.each([
  ['schedule', '19:00'],
  ['scheduleRestEnd', Date.parse('2099-01-01')],
])('%s never prompts', async (methodName, time) => {
  system.permission = 'undetermined';

  await reminders[methodName](time);

  expect(system.promptCount).toBe(0);
});

describeOnPlatform('ios', () => {
  test('exact alarms need no access', () => {
    expect(reminders.needsExactAlarmAccess).toBe(false);
  });

  test("openNotificationSettings opens the app's settings", async () => {
    await reminders.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', () => {
  test('hasPermission is false when notifications are switched off', async () => {
    system.areNotificationsEnabled = false;

    expect(await reminders.hasPermission()).toBe(false);
  });

  test('schedule is denied when only the check-in channel is blocked', async () => {
    system.blockedChannelIds = ['checkIn'];

    expect(await reminders.schedule('19:00')).toBe('denied');
  });

  test.each([
    [30, false],
    [31, true],
  ])('needsExactAlarmAccess on API level %d is %s', (apiLevel, expectedResult) => {
    jest.isolateModules(() => {
      jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(apiLevel);

      const { needsExactAlarmAccess } = require('../../adapters/reminders').reminders;

      expect(needsExactAlarmAccess).toBe(expectedResult);
    });
  });

  test("openNotificationSettings opens the app's notification settings", async () => {
    await reminders.openNotificationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', [
      { key: 'android.provider.extra.APP_PACKAGE', value: 'com.twentymil.app' },
    ]);
  });

  test('openExactAlarmSettings opens Alarms & reminders', async () => {
    await reminders.openExactAlarmSettings();

    const [action] = Linking.sendIntent.mock.lastCall;
    expect(action).toBe('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  test("opens the app's settings on a device that lacks the specific screen", async () => {
    Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

    await reminders.openExactAlarmSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
