import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import countdown from '../assets/sounds/countdown.wav';
import finish from '../assets/sounds/finish.wav';
import hang from '../assets/sounds/hang.wav';
import rest from '../assets/sounds/rest.wav';
import setEnd from '../assets/sounds/setEnd.wav';
import { lifecycle } from './lifecycle';

const TONE_SOURCES = { countdown, hang, rest, setEnd, finish };

// Without this mode, iOS obeys the silent switch and Android pauses the climber's music.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

// Longer than the finish tone, which is still playing when its timer unmounts.
const RELEASE_DELAY_MS = 3000;

const tonesByCueKind = new Map();
let loadPromise = null;
let referenceCount = 0;
let releaseTimeoutId;

/** A tone rewinds when it ends, so that the next `play` is synchronous and precedes any render. */
function createTone(source) {
  // Otherwise iOS deactivates the audio session after each tone, and the next one starts late.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let isAtStart = true;

  async function rewindPlayer() {
    // Android resumes a finished player after a seek, unless it is paused first.
    player.pause();
    player.muted = false;
    // iOS seeks with unlimited tolerance by default.
    await player.seekTo(0, 0, 0);
    isAtStart = true;
  }

  const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (!didJustFinish) return;
    rewindPlayer().catch((error) => console.warn('seekTo failed; the next cue retries it', error));
  });

  // expo-audio resumes an interrupted tone on return, even after `pause`, so its remainder is muted.
  const unsubscribeFromLifecycle = lifecycle.subscribe((eventName) => {
    if (eventName === 'background' && !isAtStart) player.muted = true;
  });

  return {
    async play() {
      if (!isAtStart) await rewindPlayer();
      isAtStart = false;
      player.play();
    },
    release() {
      subscription.remove();
      unsubscribeFromLifecycle();
      // `remove` only unregisters the player from the module. `release` frees the native one.
      player.remove();
      player.release();
    },
  };
}

function releaseTones() {
  tonesByCueKind.forEach((tone) => tone.release());
  tonesByCueKind.clear();
  loadPromise = null;
}

async function loadTones() {
  await setAudioModeAsync(AUDIO_MODE);
  for (const [cueKind, source] of Object.entries(TONE_SOURCES)) {
    tonesByCueKind.set(cueKind, createTone(source));
  }
}

/** The timer's tones. Pair each `prepare` with one `release`. No call throws or rejects. */
export const audio = {
  prepare() {
    referenceCount += 1;
    clearTimeout(releaseTimeoutId);
    loadPromise ??= loadTones().catch((error) => {
      console.warn('loading the tones failed; this timer runs on haptics alone', error);
      releaseTones();
    });
    return loadPromise;
  },
  async playCue(cueKind) {
    try {
      await tonesByCueKind.get(cueKind)?.play();
    } catch (error) {
      console.warn(`the ${cueKind} tone failed; its haptic cue still played`, error);
    }
  },
  release() {
    referenceCount -= 1;
    if (referenceCount === 0) releaseTimeoutId = setTimeout(releaseTones, RELEASE_DELAY_MS);
  },
};
