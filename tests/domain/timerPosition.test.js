import { buildTimeline } from '../../domain/timeline';
import { countProgress, getPosition, listSetFractions } from '../../domain/timerPosition';
import { advanceTimer, INITIAL_TIMER_STATE } from '../../domain/timerState';
import { buildProtocolState } from '../helpers/builders';

// Prepare to 10 s, set 1 to 67 s, set rest to 247 s, set 2 to 304 s, and the end at 541 s.
const TIMELINE = buildTimeline(buildProtocolState('power'));

function createStateAt(elapsedMs) {
  return advanceTimer(TIMELINE, INITIAL_TIMER_STATE, elapsedMs);
}

test.each([
  [0, 'prepare', 10],
  [9999, 'prepare', 1],
  [10_000, 'hang', 7],
  [17_000, 'rest', 3],
  [67_000, 'setRest', 180],
  [113_500, 'setRest', 134],
  [600_000, 'hang', 0],
])('at %i ms the position is %s with %i s remaining', (elapsedMs, phase, remainingSec) => {
  expect(getPosition(TIMELINE, createStateAt(elapsedMs))).toMatchObject({ phase, remainingSec });
});

test.each([
  [16_999, 0, 0],
  [17_000, 1, 0],
  [66_999, 5, 0],
  [67_000, 6, 1],
  [541_000, 18, 3],
])('at %i ms %i hangs and %i sets are complete', (elapsedMs, completedHangCount, completedSets) => {
  expect(countProgress(TIMELINE, createStateAt(elapsedMs))).toMatchObject({
    completedHangCount,
    completedSets,
  });
});

test.each([
  [9999, false],
  [10_000, true],
  [18_000, true],
])('at %i ms hasBegunHang is %s', (elapsedMs, expectedResult) => {
  expect(countProgress(TIMELINE, createStateAt(elapsedMs)).hasBegunHang).toBe(expectedResult);
});

test.each([
  [5000, [0, 0, 0]],
  [200_000, [1, 0, 0]],
  [275_500, [1, 0.5, 0]],
])('at %i ms the set fractions are %j', (elapsedMs, expectedFractions) => {
  expect(listSetFractions(TIMELINE, elapsedMs)).toEqual(expectedFractions);
});
