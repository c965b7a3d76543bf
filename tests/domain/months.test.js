import { getNextMonthStart, getPreviousMonthStart, listMonthDates } from '../../domain/months';

test.each([
  ['2027-01-01', 31],
  ['2027-02-01', 28],
  ['2028-02-01', 29],
  ['2027-04-01', 30],
])('the month of %s has %i dates', (monthStart, expectedCount) => {
  expect(listMonthDates(monthStart)).toHaveLength(expectedCount);
});

test('the month after December is in the next year', () => {
  expect(getNextMonthStart('2026-12-01')).toBe('2027-01-01');
});

test('the month before March is February', () => {
  expect(getPreviousMonthStart('2027-03-01')).toBe('2027-02-01');
});
