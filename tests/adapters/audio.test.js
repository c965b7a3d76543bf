import { audio } from '../../adapters/audio';
import { describeOnPlatform } from '../helpers/describeOnPlatform';
import { changeAppState, device, resetDevice, TONE_DURATION_MS } from './nativeModules/expoAudio';

jest.mock('expo-audio', () => require('./nativeModules/expoAudio'));
// Jest gives every asset the same value, which would hide a wrong tone.
jest.mock('../../assets/sounds/countdown.wav', () => 'countdown.wav');
jest.mock('../../assets/sounds/hang.wav', () => 'hang.wav');
jest.mock('../../assets/sounds/rest.wav', () => 'rest.wav');
jest.mock('../../assets/sounds/setEnd.wav', () => 'setEnd.wav');
jest.mock('../../assets/sounds/finish.wav', () => 'finish.wav');
jest.useFakeTimers();

beforeEach(resetDevice);

afterEach(async () => {
  audio.release();
  await jest.runAllTimersAsync();
  jest.restoreAllMocks();
});

function failMethod(methodName) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  device.failingMethodNames = [methodName];
}

async function playCueToEnd(cueKind) {
  await audio.playCue(cueKind);
  await jest.advanceTimersByTimeAsync(TONE_DURATION_MS);
}

test.each([
  ['countdown', 'countdown.wav'],
  ['hang', 'hang.wav'],
  ['rest', 'rest.wav'],
  ['setEnd', 'setEnd.wav'],
  ['finish', 'finish.wav'],
])('plays the %s cue once, as %s', async (cueKind, expectedTone) => {
  await audio.prepare();

  await playCueToEnd(cueKind);

  expect(device.startedTones).toEqual([expectedTone]);
});

test('leaves music playing during a countdown', async () => {
  device.isMusicPlaying = true;
  await audio.prepare();

  await playCueToEnd('countdown');

  expect(device.isMusicPlaying).toBe(true);
});

test('leaves music playing when a cue precedes the audio mode', async () => {
  device.isMusicPlaying = true;
  audio.prepare();

  await playCueToEnd('countdown');

  expect(device.isMusicPlaying).toBe(true);
});

test('plays in silent mode', async () => {
  device.isSilentModeOn = true;
  await audio.prepare();

  await playCueToEnd('hang');

  expect(device.completedTones).toEqual(['hang.wav']);
});

test('starts a repeated tone synchronously', async () => {
  await audio.prepare();
  await playCueToEnd('countdown');

  audio.playCue('countdown');

  expect(device.startedTones).toEqual(['countdown.wav', 'countdown.wav']);
});

describe('a tone that backgrounding interrupted', () => {
  beforeEach(async () => {
    await audio.prepare();
    await audio.playCue('hang');
    changeAppState('background');
    changeAppState('active');
  });

  test('is not heard again on return', async () => {
    await jest.advanceTimersByTimeAsync(TONE_DURATION_MS);

    expect(device.startedTones).toEqual(['hang.wav']);
  });

  test.each([
    ['hang', 'hang.wav'],
    ['rest', 'rest.wav'],
  ])('does not mute the next %s cue', async (cueKind, expectedTone) => {
    await playCueToEnd(cueKind);

    expect(device.completedTones).toEqual([expectedTone]);
  });
});

describeOnPlatform('ios', () => {
  test('keeps the audio session active between tones', async () => {
    await audio.prepare();

    await playCueToEnd('countdown');

    expect(device.isAudioSessionActive).toBe(true);
  });
});

describe('release', () => {
  // Restores the reference that the outer afterEach releases.
  afterEach(() => audio.prepare());

  test('lets the finish tone play to its end', async () => {
    await audio.prepare();
    await audio.playCue('finish');

    audio.release();
    await jest.runAllTimersAsync();

    expect(device.completedTones).toEqual(['finish.wav']);
  });

  test('frees every player', async () => {
    await audio.prepare();

    audio.release();
    await jest.runAllTimersAsync();

    expect(device.loadedPlayers.size).toBe(0);
  });
});

test.each([
  ['before', ['prepare', 'release']],
  ['after', ['release', 'prepare']],
])(
  'reuses the players when a timer mounts %s the previous one unmounts',
  async (_, methodNames) => {
    await audio.prepare();

    methodNames.forEach((methodName) => audio[methodName]());
    await jest.runAllTimersAsync();

    expect(device.loadedPlayers.size).toBe(5);
  },
);

test.each(['setAudioModeAsync', 'createAudioPlayer', 'play'])(
  'stays silent without rejecting when %s fails',
  async (methodName) => {
    failMethod(methodName);
    await audio.prepare();

    await playCueToEnd('hang');

    expect(device.startedTones).toEqual([]);
  },
);

test('loads again for the next timer after loading failed', async () => {
  failMethod('setAudioModeAsync');
  await audio.prepare();
  audio.release();
  device.failingMethodNames = [];

  await audio.prepare();

  expect(device.loadedPlayers.size).toBe(5);
});

test('plays a tone again after its rewind failed', async () => {
  await audio.prepare();
  failMethod('seekTo');
  await playCueToEnd('hang');
  device.failingMethodNames = [];

  await playCueToEnd('hang');

  expect(device.completedTones).toEqual(['hang.wav', 'hang.wav']);
});
