// The behaviour of expo-audio's AudioModule and AudioPlayer, in Swift and in Kotlin.

import { AppState, Platform } from 'react-native';

export const TONE_DURATION_MS = 1250;

const IS_IOS = Platform.OS === 'ios';

const appStateListeners = new Set();

export const device = {};

export function resetDevice() {
  Object.assign(device, {
    mode: { playsInSilentMode: !IS_IOS, interruptionMode: 'doNotMix' },
    isSilentModeOn: false,
    isMusicPlaying: false,
    isAudioSessionActive: false,
    failingMethodNames: [],
    loadedPlayers: new Set(),
    startedTones: [],
    completedTones: [],
  });
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** The native module pauses or resumes its players before JavaScript receives the new `state`. */
export function changeAppState(state) {
  device.loadedPlayers.forEach((player) => player.handleAppState(state));
  appStateListeners.forEach((listener) => listener(state));
}

function throwIfFailing(methodName) {
  if (device.failingMethodNames.includes(methodName)) throw new Error(`${methodName} failed`);
}

export async function setAudioModeAsync(mode) {
  await Promise.resolve();
  throwIfFailing('setAudioModeAsync');
  device.mode = { ...device.mode, ...mode };
}

export function createAudioPlayer(source, { keepAudioSessionActive = false } = {}) {
  throwIfFailing('createAudioPlayer');
  const listeners = new Set();
  let isAtEnd = false;
  let shouldPlayWhenReady = false;
  let wasPlaying = false;
  let timeoutId;

  function finishPlayback() {
    isAtEnd = true;
    // AVPlayer pauses at the end. ExoPlayer keeps its playWhenReady flag.
    if (IS_IOS) shouldPlayWhenReady = false;
    device.isAudioSessionActive = keepAudioSessionActive;
    if (!player.muted) device.completedTones.push(source);
    listeners.forEach((listener) => listener({ didJustFinish: true }));
  }

  function startPlayback() {
    if (isAtEnd || (device.isSilentModeOn && !device.mode.playsInSilentMode)) return;
    if (device.mode.interruptionMode === 'doNotMix') device.isMusicPlaying = false;
    if (!player.muted) device.startedTones.push(source);
    listeners.forEach((listener) => listener({ didJustFinish: false }));
    timeoutId = setTimeout(finishPlayback, TONE_DURATION_MS);
  }

  const player = {
    muted: false,
    handleAppState(state) {
      if (state === 'background') {
        wasPlaying = shouldPlayWhenReady && !isAtEnd;
        player.pause();
      } else if (wasPlaying) {
        player.play();
      }
    },
    addListener(eventName, listener) {
      if (eventName === 'playbackStatusUpdate') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    play() {
      // iOS throws synchronously when it cannot activate the audio session, as during a call.
      throwIfFailing('play');
      device.isAudioSessionActive = true;
      shouldPlayWhenReady = true;
      startPlayback();
    },
    pause() {
      shouldPlayWhenReady = false;
      clearTimeout(timeoutId);
    },
    async seekTo() {
      await Promise.resolve();
      throwIfFailing('seekTo');
      isAtEnd = false;
      if (shouldPlayWhenReady) startPlayback();
    },
    remove() {},
    release() {
      clearTimeout(timeoutId);
      device.loadedPlayers.delete(player);
    },
  };
  device.loadedPlayers.add(player);
  return player;
}
