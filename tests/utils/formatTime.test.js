import { formatClock, formatRelativeDate } from '../../utils/formatTime';

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-13', 'Wed 13 Jan'],
  ['2026-12-28', 'Mon 28 Dec 2026'],
])('formats %s as %j on 11 January 2027', (localDate, expectedText) => {
  expect(formatRelativeDate(localDate, '2027-01-11')).toBe(expectedText);
});

test('pads the seconds of a clock time', () => {
  expect(formatClock(126)).toBe('2:06');
});
