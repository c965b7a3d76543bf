import {
  calculateAddedLoad,
  calculateLoadStep,
  calculatePercentOfBodyWeight,
  roundLoad,
} from '../../domain/loads';

test.each([
  [67.2, 67],
  [67.25, 67.5],
  [50.4, 50.5],
  [1.75, 2],
])('rounds %d kg to %d kg', (loadKg, expectedLoadKg) => {
  expect(roundLoad(loadKg)).toBe(expectedLoadKg);
});

test.each([
  [30, 1],
  [69, 1.5],
  [70, 2],
  [200, 5],
])('the load step at %d kg body weight is %d kg', (bodyWeightKg, expectedStepKg) => {
  expect(calculateLoadStep(bodyWeightKg)).toBe(expectedStepKg);
});

test('the added load has no floating-point error', () => {
  expect(calculateAddedLoad(67, 70.3)).toBe(-3.3);
});

test('60 kg is 85.7% of a 70 kg body weight', () => {
  expect(calculatePercentOfBodyWeight(60, 70)).toBe(85.7);
});
