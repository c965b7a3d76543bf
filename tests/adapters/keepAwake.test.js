import { keepAwake } from '../../adapters/keepAwake';
import { describeOnPlatform } from '../helpers/describeOnPlatform';

const mockDevice = { activeTags: new Set(), hasActivity: true };

// Both native modules keep a set of tags. Android's also needs the current activity.
jest.mock('expo-keep-awake', () => {
  function getActiveTags() {
    if (!mockDevice.hasActivity) throw new Error('The current activity is no longer available');
    return mockDevice.activeTags;
  }
  return {
    async activateKeepAwakeAsync(tag) {
      getActiveTags().add(tag);
    },
    async deactivateKeepAwake(tag) {
      getActiveTags().delete(tag);
    },
  };
});

beforeEach(() => {
  Object.assign(mockDevice, { activeTags: new Set(), hasActivity: true });
});

test('keeps the screen on for one tag when another is deactivated', async () => {
  await keepAwake.activate('warm-up');
  await keepAwake.activate('session');

  await keepAwake.deactivate('warm-up');

  expect([...mockDevice.activeTags]).toEqual(['session']);
});

test('lets the screen sleep when the last tag is deactivated', async () => {
  await keepAwake.activate('session');

  await keepAwake.deactivate('session');

  expect(mockDevice.activeTags.size).toBe(0);
});

describeOnPlatform('android', () => {
  test.each(['activate', 'deactivate'])('%s resolves without an activity', async (methodName) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    mockDevice.hasActivity = false;

    await expect(keepAwake[methodName]('session')).resolves.toBeUndefined();
  });
});
