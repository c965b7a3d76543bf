// Synthesizes the timer's tones into assets/sounds. Run it with `npm run generate:tones`.

import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url);

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.89 * 32_767;

// Each note fades in and out, because a step in amplitude is heard as a click.
const ATTACK_SEC = 0.005;
const RELEASE_SEC = 0.04;
const HARMONIC_GAINS = [1, 0.3, 0.12];

// A phone's speaker is weak below about 500 Hz.
const PITCHES_HZ = { C5: 523.25, E5: 659.26, G5: 783.99, C6: 1046.5, E6: 1318.51, G6: 1567.98 };

/**
 * Notes are `[pitch, startSec, durationSec]`. The tones differ in rhythm as well as pitch: one tick,
 * one long high note, two falling, three falling and four rising. Each ends before the next cue.
 */
const TONES = {
  countdown: { decayPerSec: 12, notes: [['G5', 0, 0.14]] },
  hang: {
    decayPerSec: 2,
    notes: [
      ['G6', 0, 0.55],
      ['G5', 0, 0.55],
    ],
  },
  rest: {
    decayPerSec: 7,
    notes: [
      ['C6', 0, 0.15],
      ['E5', 0.16, 0.28],
    ],
  },
  setEnd: {
    decayPerSec: 5,
    notes: [
      ['E6', 0, 0.21],
      ['C6', 0.22, 0.21],
      ['C5', 0.44, 0.45],
    ],
  },
  finish: {
    decayPerSec: 4,
    notes: [
      ['C5', 0, 0.25],
      ['E5', 0.15, 0.25],
      ['G5', 0.3, 0.25],
      ['C6', 0.45, 0.8],
    ],
  },
};

function calculateFadeGain(timeSec, fadeSec) {
  return Math.sin((Math.PI / 2) * Math.min(timeSec / fadeSec, 1)) ** 2;
}

function calculateNoteSample([pitch, startSec, durationSec], decayPerSec, timeSec) {
  const noteSec = timeSec - startSec;
  if (noteSec < 0 || noteSec > durationSec) return 0;
  const envelope =
    calculateFadeGain(noteSec, ATTACK_SEC) *
    calculateFadeGain(durationSec - noteSec, RELEASE_SEC) *
    Math.exp(-decayPerSec * noteSec);
  const angle = 2 * Math.PI * PITCHES_HZ[pitch] * noteSec;
  return HARMONIC_GAINS.reduce(
    (sum, gain, index) => sum + envelope * gain * Math.sin((index + 1) * angle),
    0,
  );
}

function synthesizeTone({ notes, decayPerSec }) {
  const endSec = Math.max(...notes.map(([, startSec, durationSec]) => startSec + durationSec));
  const samples = Array.from({ length: Math.ceil(endSec * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    return notes.reduce((sum, note) => sum + calculateNoteSample(note, decayPerSec, timeSec), 0);
  });
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(sample, HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [cueKind, tone] of Object.entries(TONES)) {
  writeFileSync(new URL(`${cueKind}.wav`, OUTPUT_DIRECTORY), encodeWav(synthesizeTone(tone)));
}
