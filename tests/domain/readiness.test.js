import { calculateReadiness, getRestRecommendation } from '../../domain/readiness';
import { buildTweak } from '../helpers/builders';

test.each([
  [5, 1, 1, 0],
  [1, 5, 5, 100],
  [1, 4, 4, 83],
  [4, 3, 2, 33],
  [5, 5, 5, 67],
])('soreness %d, sleep %d and energy %d score %d', (soreness, sleep, energy, expectedReadiness) => {
  expect(calculateReadiness({ soreness, sleep, energy })).toBe(expectedReadiness);
});

test.each([
  ['readiness', { readiness: 39 }, []],
  ['pain', { readiness: 100 }, [{ pain: 1 }, { pain: 4 }]],
  ['pain', null, [{ pain: 4 }]],
  ['warningSigns', { readiness: 0 }, [{ pain: 9 }, { pain: 0, hasWarningSigns: true }]],
])('recommends rest for %s given check-in %j and tweaks %j', (expectedReason, checkIn, tweaks) => {
  const recommendation = getRestRecommendation({ checkIn, activeTweaks: tweaks.map(buildTweak) });

  expect(recommendation.reason).toBe(expectedReason);
});

test.each([
  [null, []],
  [{ readiness: 40 }, [{ pain: 3 }]],
])('allows training given check-in %j and tweaks %j', (checkIn, tweaks) => {
  expect(getRestRecommendation({ checkIn, activeTweaks: tweaks.map(buildTweak) })).toBeNull();
});
