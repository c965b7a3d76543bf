import { convertFromKg, convertRangeFromKg, convertToKg, parseDecimal } from '../../domain/units';

test.each([
  ['65.5', 65.5],
  ['65,5', 65.5],
  [' 65,5 ', 65.5],
  ['65.', 65],
  [',5', 0.5],
  ['+14', 14],
  ['−10', -10],
])('parseDecimal reads %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ' ', '6,5,5', '6.5,5', '6 5', 'abc', '1e3', '0x10', 'Infinity', '.'])(
  'parseDecimal returns null for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('converts 70 kg to 154.3 lb', () => {
  expect(convertFromKg(70, 'lb')).toBe(154.3);
});

test.each([155, 66.2, 440.9, 142.7])(
  '%d lb is unchanged by a round trip through kg',
  (weightLb) => {
    expect(convertFromKg(convertToKg(weightLb, 'lb'), 'lb')).toBe(weightLb);
  },
);

test('rounds a range in pounds inward', () => {
  expect(convertRangeFromKg({ min: 30, max: 200 }, 'lb')).toEqual({ min: 66.2, max: 440.9 });
});
