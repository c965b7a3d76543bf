import { calculateDurationSec } from '../../domain/timeline';
import { buildWarmUpTimeline } from '../../domain/warmUp';

function listHangLoads(timeline) {
  return timeline.filter(({ phase }) => phase === 'hang').map(({ loadKg }) => loadKg);
}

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
