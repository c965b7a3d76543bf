import { findHardDayConflict, isMoveNextToHardDay } from '../../domain/hardDays';
import { buildSchedule } from '../helpers/builders';

const MONDAY_MAX = { date: '2027-01-11', protocolId: 'max' };
const WEDNESDAY_POWER = { date: '2027-01-13', protocolId: 'power' };
const FRIDAY_CAPACITY = { date: '2027-01-15', protocolId: 'capacity' };
const TUESDAY_POWER = { date: '2027-01-12', protocolId: 'power' };
const POWER_TO_TUESDAY = { fromDate: '2027-01-13', toDate: '2027-01-12', protocolId: 'power' };

function buildCalendar({ moves, currentDate = '2027-01-11', lastHardDate = '2027-01-06' } = {}) {
  return { schedule: buildSchedule({ moves }), currentDate, lastHardDate, completedDates: [] };
}

describe('findHardDayConflict', () => {
  test.each([
    ['2027-01-09', null],
    ['2027-01-10', { precedingDate: '2027-01-10', session: MONDAY_MAX }],
    ['2027-01-11', { precedingDate: '2027-01-11', session: MONDAY_MAX }],
  ])('compares a Monday session with lastHardDate %s', (lastHardDate, expectedConflict) => {
    const calendar = buildCalendar({ lastHardDate });

    expect(findHardDayConflict(calendar, MONDAY_MAX)).toEqual(expectedConflict);
  });

  test('returns the hard session on the day after nextSession', () => {
    const calendar = buildCalendar({ moves: [POWER_TO_TUESDAY] });

    expect(findHardDayConflict(calendar, MONDAY_MAX)).toEqual({
      precedingDate: '2027-01-11',
      session: TUESDAY_POWER,
    });
  });

  test('ignores a hard day that was missed', () => {
    const calendar = buildCalendar({ moves: [POWER_TO_TUESDAY], currentDate: '2027-01-12' });

    expect(findHardDayConflict(calendar, TUESDAY_POWER)).toBeNull();
  });

  test('ignores a hard day that an easy session completed', () => {
    const calendar = {
      ...buildCalendar({ moves: [POWER_TO_TUESDAY] }),
      completedDates: ['2027-01-11'],
    };

    expect(findHardDayConflict(calendar, TUESDAY_POWER)).toBeNull();
  });

  test('ignores Capacity after a hard day', () => {
    const calendar = buildCalendar({ currentDate: '2027-01-15', lastHardDate: '2027-01-14' });

    expect(findHardDayConflict(calendar, FRIDAY_CAPACITY)).toBeNull();
  });
});

describe('isMoveNextToHardDay', () => {
  test.each([
    ['after a hard day', WEDNESDAY_POWER, '2027-01-12', true],
    ['before a hard day', MONDAY_MAX, '2027-01-12', true],
    ['beside the day that it leaves', WEDNESDAY_POWER, '2027-01-14', false],
    ['of Capacity after a hard day', FRIDAY_CAPACITY, '2027-01-14', false],
  ])('evaluates a move %s', (_, session, targetDate, expectedResult) => {
    expect(isMoveNextToHardDay(buildCalendar(), { session, targetDate })).toBe(expectedResult);
  });
});
