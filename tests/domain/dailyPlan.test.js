import { classifyCheckIn, createDailyPlan, listProposals } from '../../domain/dailyPlan';
import { buildSchedule } from '../helpers/builders';

const REST = { reason: 'readiness', tweak: null };
const SORE_CHECK_IN = { soreness: 5, readiness: 67 };

/** By default it is Monday, when Max Strength is planned. */
function buildDailyPlan({ checkIn = null, restRecommendation = null, ...calendarFields }) {
  const calendar = {
    schedule: buildSchedule(),
    currentDate: '2027-01-11',
    completedDates: [],
    lastHardDate: '2027-01-06',
    ...calendarFields,
  };
  return createDailyPlan({ calendar, checkIn, restRecommendation });
}

test.each([
  [{ soreness: 5, readiness: 33 }, 'low'],
  [{ soreness: 4, readiness: 42 }, 'sore'],
  [{ soreness: 3, readiness: 42 }, 'ready'],
])('classifies the check-in %j as %s', (checkIn, expectedCategory) => {
  expect(classifyCheckIn(checkIn)).toBe(expectedCategory);
});

test.each([
  ['training', {}],
  ['dayOff', { currentDate: '2027-01-12' }],
  ['rest', { restRecommendation: REST }],
  ['done', { restRecommendation: REST, completedDates: ['2027-01-11'] }],
])('has status %s for %j', (expectedStatus, facts) => {
  expect(buildDailyPlan(facts).status).toBe(expectedStatus);
});

test('keeps hidden Max Strength as dueSession, but not as nextSession', () => {
  expect(buildDailyPlan({ restRecommendation: REST })).toMatchObject({
    dueSession: { date: '2027-01-11', protocolId: 'max' },
    nextSession: { date: '2027-01-13', protocolId: 'power' },
  });
});

test('reports no hardDayConflict while rest is recommended', () => {
  const facts = { currentDate: '2027-01-13', lastHardDate: '2027-01-12', restRecommendation: REST };

  expect(buildDailyPlan(facts).hardDayConflict).toBeNull();
});

test.each([
  [['max'], {}],
  [['capacity', 'max'], { checkIn: SORE_CHECK_IN }],
  [['capacity'], { checkIn: SORE_CHECK_IN, currentDate: '2027-01-15' }],
  [[], { checkIn: SORE_CHECK_IN, restRecommendation: REST }],
  [[], { checkIn: SORE_CHECK_IN, completedDates: ['2027-01-11'] }],
])('proposes %j for %j', (expectedProtocolIds, facts) => {
  const proposals = listProposals(buildDailyPlan(facts));

  expect(proposals.map(({ protocolId }) => protocolId)).toEqual(expectedProtocolIds);
});
