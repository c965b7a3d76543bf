import {
  getPlannedProtocolId,
  listConsecutiveHardWeekdays,
  listMoveTargets,
} from '../../domain/schedule';
import { buildSchedule } from '../helpers/builders';

test('plans nothing before the first plan starts', () => {
  expect(getPlannedProtocolId(buildSchedule(), '2027-01-01')).toBeNull();
});

describe('listMoveTargets', () => {
  test('returns the free dates within three days that have not passed', () => {
    const request = { plannedDate: '2027-01-06', currentDate: '2027-01-04', completedDates: [] };

    expect(listMoveTargets(buildSchedule(), request)).toEqual([
      '2027-01-05',
      '2027-01-07',
      '2027-01-09',
    ]);
  });

  test('measures a second move from the original date', () => {
    const moves = [{ fromDate: '2027-01-06', toDate: '2027-01-09', protocolId: 'power' }];
    const request = { plannedDate: '2027-01-09', currentDate: '2027-01-06', completedDates: [] };

    expect(listMoveTargets(buildSchedule({ moves }), request)).toEqual([
      '2027-01-06',
      '2027-01-07',
    ]);
  });

  test.each([
    ['whose day has ended', { currentDate: '2027-01-07', completedDates: [] }],
    ['that is done', { currentDate: '2027-01-06', completedDates: ['2027-01-06'] }],
  ])('returns no date for a session %s', (_, request) => {
    expect(listMoveTargets(buildSchedule(), { plannedDate: '2027-01-06', ...request })).toEqual([]);
  });
});

test.each([
  [[null, 'max', null, 'power', 'capacity', null, null], []],
  [[null, 'max', 'power', null, null, null, null], [[1, 2]]],
  [['max', null, null, null, null, null, 'max'], [[6, 0]]],
])('the consecutive hard weekdays of %j are %j', (weeklySchedule, expectedPairs) => {
  expect(listConsecutiveHardWeekdays(weeklySchedule)).toEqual(expectedPairs);
});
