import { impactAsync } from 'expo-haptics';
import { haptics } from '../../adapters/haptics';

/** Each pulse of the vibrator, as `{ startMs, endMs }` on the fake clock. */
const mockPulses = [];

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
// React Native's own Vibration runs, because on iOS it schedules the pattern in JavaScript.
jest.unmock('react-native/Libraries/Vibration/Vibration');
jest.mock('react-native/Libraries/Vibration/NativeVibration', () => {
  function vibrateByPattern(pattern) {
    let timeMs = Date.now();
    pattern.forEach((durationMs, index) => {
      if (index % 2 === 1) mockPulses.push({ startMs: timeMs, endMs: timeMs + durationMs });
      timeMs += durationMs;
    });
  }
  const vibrate = (durationMs) => vibrateByPattern([0, durationMs]);
  return { vibrate, vibrateByPattern, cancel() {} };
});

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  mockPulses.length = 0;
  impactAsync.mockReset().mockResolvedValue();
});

test('plays a countdown as one heavy impact and no vibration', () => {
  haptics.playCue('countdown');

  expect(impactAsync.mock.calls).toEqual([['heavy']]);
  expect(mockPulses).toEqual([]);
});

test.each([
  ['hang', 1],
  ['rest', 2],
  ['setEnd', 3],
  ['finish', 4],
])('plays the %s cue as %i pulses', (cueKind, expectedPulseCount) => {
  haptics.playCue(cueKind);
  jest.runAllTimers();

  expect(mockPulses).toHaveLength(expectedPulseCount);
});

test.each(['hang', 'rest', 'setEnd', 'finish'])('starts the %s cue synchronously', (cueKind) => {
  haptics.playCue(cueKind);

  expect(mockPulses[0].startMs).toBe(0);
});

test.each(['rest', 'setEnd', 'finish'])('separates the pulses of the %s cue', (cueKind) => {
  haptics.playCue(cueKind);
  jest.runAllTimers();

  const gapsMs = mockPulses.slice(1).map((pulse, index) => pulse.startMs - mockPulses[index].endMs);
  expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(80);
});

test('ends the rest cue before the countdown of a 3 s rest', () => {
  haptics.playCue('rest');
  jest.runAllTimers();

  expect(mockPulses.at(-1).endMs).toBeLessThan(1000);
});

test('plays a cue while the previous pattern is still running', () => {
  haptics.playCue('finish');
  jest.advanceTimersByTime(500);

  haptics.playCue('hang');

  expect(mockPulses.at(-1).startMs).toBe(500);
});

test('logs a rejected impact', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  impactAsync.mockRejectedValue(new Error('impactAsync is not available'));

  haptics.playCue('countdown');
  await jest.runAllTimersAsync();

  expect(warnSpy).toHaveBeenCalledTimes(1);
});
