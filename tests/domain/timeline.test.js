import { buildTimeline, calculateDurationSec } from '../../domain/timeline';
import { buildWarmUpTimeline } from '../../domain/warmUp';
import { buildProtocolState } from '../helpers/builders';

function listHangLoads(timeline) {
  return timeline.filter(({ phase }) => phase === 'hang').map(({ loadKg }) => loadKg);
}

describe('buildTimeline', () => {
  test.each([
    ['max', 780],
    ['power', 541],
    ['capacity', 850],
  ])('%s lasts %i s', (protocolId, expectedSec) => {
    expect(calculateDurationSec(buildTimeline(buildProtocolState(protocolId)))).toBe(expectedSec);
  });

  test('prepares, rests between reps and between sets, and ends on the last hang', () => {
    const timeline = buildTimeline(buildProtocolState('power', { reps: 2, sets: 2 }));

    expect(timeline.map(({ phase, durationSec }) => `${phase} ${durationSec}`)).toEqual([
      'prepare 10',
      'hang 7',
      'rest 3',
      'hang 7',
      'setRest 180',
      'hang 7',
      'rest 3',
      'hang 7',
    ]);
  });
});

describe('buildWarmUpTimeline', () => {
  test('lasts five minutes', () => {
    expect(calculateDurationSec(buildWarmUpTimeline(67))).toBe(300);
  });

  test('rises from feet on the floor to 90% of the target load', () => {
    expect(listHangLoads(buildWarmUpTimeline(67))).toEqual([null, 47, 53.5, 60.5]);
  });

  test('keeps the feet on the floor without a target load', () => {
    expect(listHangLoads(buildWarmUpTimeline())).toEqual([null, null, null, null]);
  });

  test('shows each load for 40 s before its hang', () => {
    expect(buildWarmUpTimeline(67).at(-2)).toMatchObject({ durationSec: 40, loadKg: 60.5 });
  });
});
