import { formatLoad, formatSetup } from '../../utils/formatWeight';

test.each([
  [67, 'kg', '67.0 kg total (−3 kg assisted)'],
  [72.5, 'kg', '72.5 kg total (+2.5 kg added)'],
  [70, 'kg', '70.0 kg total (body weight)'],
  [67, 'lb', '147.7 lb total (−6.6 lb assisted)'],
])('formats %d kg in %s as %j', (loadKg, units, expectedText) => {
  expect(formatLoad(loadKg, { bodyWeightKg: 70, units })).toBe(expectedText);
});

test.each([
  ['pulley', -19.5, 'Hang 19.5 kg on the pulley.'],
  ['scale', -19.5, 'Pull until the scale reads 19.5 kg.'],
  ['harness', 1.25, 'Add 1.25 kg to your harness.'],
  ['bodyWeight', 0, 'Hang at body weight.'],
])('formats the %s set-up', (method, addedKg, expectedText) => {
  expect(formatSetup({ method, addedKg }, 'kg')).toBe(expectedText);
});
