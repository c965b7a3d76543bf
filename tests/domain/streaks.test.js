import { calculateCheckInStreak, calculateTrainingStreak } from '../../domain/streaks';
import { buildSchedule, buildTweak } from '../helpers/builders';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';

describe('check-in streak', () => {
  test.each([
    [WEDNESDAY, 3],
    [THURSDAY, 3],
    [FRIDAY, 0],
  ])('after check-ins Monday to Wednesday, %s shows %d', (currentDate, expectedStreak) => {
    const checkInDates = [MONDAY, TUESDAY, WEDNESDAY];

    expect(calculateCheckInStreak({ checkInDates, currentDate })).toBe(expectedStreak);
  });

  test('restarts after a gap', () => {
    const checkInDates = [MONDAY, TUESDAY, THURSDAY];

    expect(calculateCheckInStreak({ checkInDates, currentDate: THURSDAY })).toBe(1);
  });
});

describe('training streak on Friday', () => {
  function calculateStreak({ completedDates, lowReadinessDates, tweaks = [], ...scheduleOptions }) {
    const trainingLog = {
      schedule: buildSchedule(scheduleOptions),
      completedDates: new Set(completedDates),
      testDates: new Set(),
      lowReadinessDates: new Set(lowReadinessDates),
      tweaks,
    };
    return calculateTrainingStreak({ trainingLog, startDate: '2027-01-01', currentDate: FRIDAY })
      .streak;
  }

  test('counts each trained scheduled day', () => {
    expect(calculateStreak({ completedDates: [MONDAY, WEDNESDAY, FRIDAY] })).toBe(3);
  });

  test('treats today as neutral while its session is pending', () => {
    expect(calculateStreak({ completedDates: [MONDAY, WEDNESDAY] })).toBe(2);
  });

  test('resets at a missed scheduled day', () => {
    expect(calculateStreak({ completedDates: [MONDAY] })).toBe(0);
  });

  test('does not count a session on an unscheduled day', () => {
    expect(calculateStreak({ completedDates: [MONDAY, TUESDAY, WEDNESDAY] })).toBe(2);
  });

  test('continues across a day of low readiness', () => {
    const log = { completedDates: [MONDAY, FRIDAY], lowReadinessDates: [WEDNESDAY] };

    expect(calculateStreak(log)).toBe(2);
  });

  test('continues across a day with a painful tweak', () => {
    const tweaks = [buildTweak({ startedOn: TUESDAY, pain: 4 })];

    expect(calculateStreak({ completedDates: [MONDAY], tweaks })).toBe(1);
  });

  test('is not excused by a tweak that started after the missed day', () => {
    const tweaks = [buildTweak({ startedOn: THURSDAY, pain: 8 })];

    expect(calculateStreak({ completedDates: [MONDAY], tweaks })).toBe(0);
  });

  test('counts a moved session on its new day', () => {
    const moves = [{ fromDate: WEDNESDAY, toDate: THURSDAY, protocolId: 'power' }];

    expect(calculateStreak({ completedDates: [MONDAY, THURSDAY], moves })).toBe(2);
  });

  test('judges each day by the schedule that applied on it', () => {
    const weeklySchedule = [null, null, 'max', null, null, null, null];
    const laterPlans = [{ startsOn: THURSDAY, weeklySchedule }];

    expect(calculateStreak({ completedDates: [MONDAY, WEDNESDAY], laterPlans })).toBe(2);
  });
});
