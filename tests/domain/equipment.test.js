import { calculateSetup, getWeightStepKg } from '../../domain/equipment';

const PROFILE = { bodyWeightKg: 70, units: 'kg', assistMethod: 'pulley', weightStepKg: null };

test.each([
  [50.5, {}, { method: 'pulley', addedKg: -19.5, totalKg: 50.5 }],
  [50.5, { assistMethod: 'scale' }, { method: 'scale', addedKg: -19.5, totalKg: 50.5 }],
  [50.5, { weightStepKg: 2.5 }, { method: 'pulley', addedKg: -20, totalKg: 50 }],
  [73, { weightStepKg: 1.25 }, { method: 'harness', addedKg: 2.5, totalKg: 72.5 }],
  [69, { weightStepKg: 2.5 }, { method: 'bodyWeight', addedKg: 0, totalKg: 70 }],
  [67, { bodyWeightKg: 70.3 }, { method: 'pulley', addedKg: -3.5, totalKg: 66.8 }],
])('sets up %d kg with %j at the nearest loadable weight', (loadKg, overrides, expectedSetup) => {
  expect(calculateSetup(loadKg, { ...PROFILE, ...overrides })).toEqual(expectedSetup);
});

test('the default weight step in pounds is 1 lb', () => {
  expect(getWeightStepKg({ weightStepKg: null, units: 'lb' })).toBe(0.45359237);
});
