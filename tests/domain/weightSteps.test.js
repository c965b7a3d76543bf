import { listWeightSteps } from '../../domain/weightSteps';

test.each([
  ['kg', 0.5],
  ['lb', 1],
])('the default step in %s, %d, is stored as null', (units, size) => {
  expect(listWeightSteps({ units, weightStepKg: 5 })).toContainEqual({ size, weightStepKg: null });
});

test('a step in pounds is stored in kg without rounding', () => {
  const steps = listWeightSteps({ units: 'lb', weightStepKg: null });

  expect(steps).toContainEqual({ size: 5, weightStepKg: 2.26796185 });
});

test('a step chosen in kg stays in the list after a switch to pounds', () => {
  const steps = listWeightSteps({ units: 'lb', weightStepKg: 1.25 });

  expect(steps.map(({ size }) => size)).toEqual([0.5, 1, 2, 2.5, 2.8, 5, 10]);
});
