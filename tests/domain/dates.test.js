import {
  addDays,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  isLocalDate,
} from '../../domain/dates';

test.each([
  ['a month end', '2027-01-31', '2027-02-01'],
  ['a leap day', '2028-02-28', '2028-02-29'],
  ['a year end', '2027-12-31', '2028-01-01'],
  ['the start of daylight saving', '2027-03-28', '2027-03-29'],
  ['the end of daylight saving', '2027-10-31', '2027-11-01'],
])('adds one day across %s', (_, localDate, expectedDate) => {
  expect(addDays(localDate, 1)).toBe(expectedDate);
});

test('counts a negative number of days to an earlier date', () => {
  expect(countDaysBetween('2027-01-11', '2027-01-04')).toBe(-7);
});

test('Sunday is weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test.each(['2027-01-11', '2027-01-13', '2027-01-17'])('the week of %s starts on Monday', (date) => {
  expect(getWeekStart(date)).toBe('2027-01-11');
});

test.each(['2027-02-30', '2027-13-01', '11/01/2027', '2027-1-11', ''])(
  '%j is not a local date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);
