import { emitTap, storeTap, system, triggerInForeground } from './nativeModules/expoNotifications';
import { reminders } from '../../adapters/reminders';
import { describeOnPlatform } from '../helpers/describeOnPlatform';

const CURRENT_TIMESTAMP_MS = 1_800_000_000_200;
const REST_END_TIMESTAMP_MS = 1_800_000_170_000;

jest.useFakeTimers({ now: CURRENT_TIMESTAMP_MS });

async function createCheckInRequest() {
  await reminders.schedule('19:00');
  return system.pendingRequests.at(-1);
}

async function createRestEndRequest() {
  await reminders.scheduleRestEnd(REST_END_TIMESTAMP_MS);
  return system.pendingRequests.at(-1);
}

describe('the daily reminder', () => {
  test('reports that it is scheduled', async () => {
    expect(await reminders.schedule('19:00')).toBe('scheduled');
  });

  test.each([
    ['00:00', 0, 0],
    ['08:09', 8, 9],
    ['23:59', 23, 59],
  ])('repeats every day at %s', async (timeHHmm, hour, minute) => {
    await reminders.schedule(timeHHmm);

    expect(system.pendingRequests).toMatchObject([{ trigger: { type: 'daily', hour, minute } }]);
  });

  test('has the check-in text and a sound', async () => {
    const { content } = await createCheckInRequest();

    expect(content).toMatchObject({ title: 'How are your fingers today?', sound: true });
  });

  test('is replaced, not duplicated, when it is scheduled again', async () => {
    await reminders.schedule('19:00');
    await reminders.schedule('20:00');
    await reminders.schedule('20:00');

    expect(system.pendingRequests).toMatchObject([{ trigger: { hour: 20, minute: 0 } }]);
  });

  test('is cancelled without the rest-end reminder', async () => {
    await createCheckInRequest();
    const restEndRequest = await createRestEndRequest();

    await reminders.cancel();

    expect(system.pendingRequests).toEqual([restEndRequest]);
  });

  test('rejects when the system fails to schedule it', async () => {
    system.isSchedulingFailing = true;

    await expect(reminders.schedule('19:00')).rejects.toThrow('Failed to schedule');
  });

  test('can be scheduled after a failure', async () => {
    system.isSchedulingFailing = true;
    await Promise.allSettled([reminders.schedule('19:00')]);
    system.isSchedulingFailing = false;

    expect(await reminders.schedule('19:00')).toBe('scheduled');
  });

  test('shows without a sound while the app is open', async () => {
    const behavior = await triggerInForeground(await createCheckInRequest());

    expect(behavior).toMatchObject({ shouldShowList: true, shouldPlaySound: false });
  });
});

describe('the rest-end reminder', () => {
  test('triggers once at the timestamp', async () => {
    expect(await createRestEndRequest()).toMatchObject({
      content: { title: 'Next hang in 10 seconds' },
      trigger: { type: 'date', timestamp: 1_800_000_170_000 },
    });
  });

  test('is cancelled without the daily reminder', async () => {
    const checkInRequest = await createCheckInRequest();
    await createRestEndRequest();

    await reminders.cancelRestEnd();

    expect(system.pendingRequests).toEqual([checkInRequest]);
  });

  test('stays cancelled when the app returns before scheduling completes', async () => {
    await Promise.all([
      reminders.scheduleRestEnd(REST_END_TIMESTAMP_MS),
      reminders.cancelRestEnd(),
    ]);

    expect(system.pendingRequests).toEqual([]);
  });

  test('leaves the notification list when it is cancelled after delivery', async () => {
    system.deliveredRequests = [await createRestEndRequest()];

    await reminders.cancelRestEnd();

    expect(system.deliveredRequests).toEqual([]);
  });

  test.each([-5000, 0, 700])('is skipped when it is due in %d ms', async (delayMs) => {
    await reminders.scheduleRestEnd(CURRENT_TIMESTAMP_MS + delayMs);

    expect(system.pendingRequests).toEqual([]);
  });

  test('is hidden while the app is open', async () => {
    const behavior = await triggerInForeground(await createRestEndRequest());

    expect(behavior).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
  });

  describeOnPlatform('android', () => {
    test('uses a high-importance channel of its own', async () => {
      const { trigger } = await createRestEndRequest();

      expect(system.channels[trigger.channelId]).toMatchObject({
        name: 'End of rest',
        importance: 6,
      });
    });
  });
});

describe('subscribeToOpen', () => {
  const listener = jest.fn();
  let unsubscribe;

  afterEach(() => {
    unsubscribe();
    listener.mockClear();
  });

  test('reports every tap on the daily reminder', async () => {
    const request = await createCheckInRequest();
    unsubscribe = reminders.subscribeToOpen(listener);

    emitTap(storeTap(request));
    emitTap(storeTap(request));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports the tap that launched the app', async () => {
    storeTap(await createCheckInRequest());

    unsubscribe = reminders.subscribeToOpen(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a launch tap once when its event arrives late', async () => {
    const response = storeTap(await createCheckInRequest());
    unsubscribe = reminders.subscribeToOpen(listener);

    emitTap(response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a tap for a later subscriber', async () => {
    storeTap(await createCheckInRequest());
    const unsubscribeFirstListener = reminders.subscribeToOpen(jest.fn());
    unsubscribeFirstListener();

    unsubscribe = reminders.subscribeToOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a tap on the rest-end reminder', async () => {
    unsubscribe = reminders.subscribeToOpen(listener);

    emitTap(storeTap(await createRestEndRequest()));

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', async () => {
    unsubscribe = reminders.subscribeToOpen(listener);
    unsubscribe();

    emitTap(storeTap(await createCheckInRequest()));

    expect(listener).not.toHaveBeenCalled();
  });
});
