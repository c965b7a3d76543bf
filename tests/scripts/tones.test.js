import { readFileSync } from 'node:fs';
import path from 'node:path';

const CUE_KINDS = ['countdown', 'hang', 'rest', 'setEnd', 'finish'];
const HEADER_BYTES = 44;

function readTone(cueKind) {
  const wav = readFileSync(path.join(__dirname, `../../assets/sounds/${cueKind}.wav`));
  const amplitudes = Array.from({ length: (wav.length - HEADER_BYTES) / 2 }, (_, index) =>
    Math.abs(wav.readInt16LE(HEADER_BYTES + 2 * index)),
  );
  return { amplitudes, durationSec: amplitudes.length / wav.readUInt32LE(24) };
}

test.each(CUE_KINDS)('the %s tone starts and ends in silence', (cueKind) => {
  const { amplitudes } = readTone(cueKind);

  expect([amplitudes[0], amplitudes.at(-1)]).toEqual([0, 0]);
});

test.each(CUE_KINDS)('the %s tone does not clip', (cueKind) => {
  expect(Math.max(...readTone(cueKind).amplitudes)).toBeLessThan(32_767);
});

test.each(['countdown', 'hang', 'rest', 'setEnd'])(
  'the %s tone ends before the next second',
  (cueKind) => {
    expect(readTone(cueKind).durationSec).toBeLessThan(1);
  },
);

test('no two tones have the same length', () => {
  expect(new Set(CUE_KINDS.map((cueKind) => readTone(cueKind).durationSec)).size).toBe(5);
});
