import { movePlannedSession, saveWeeklySchedule } from '../../services/schedule';
import { loadTrainingData } from '../../services/trainingData';
import { createTestContext, readRecords } from '../helpers/testContext';

const TUESDAY_ONLY = [null, null, 'power', null, null, null, null];

test('a schedule edit applies from tomorrow', async () => {
  const context = await createTestContext();

  await saveWeeklySchedule(context, { weeklySchedule: TUESDAY_ONLY });

  const { weekDays } = await loadTrainingData(context);
  const plannedProtocolIds = weekDays.map((day) => day.plannedProtocolId);
  expect(plannedProtocolIds).toEqual(['max', 'power', null, null, null, null, null]);
});

test('a schedule edit keeps the past streak', async () => {
  const context = await createTestContext({ scenario: 'day-off' });

  await saveWeeklySchedule(context, { weeklySchedule: TUESDAY_ONLY });

  expect((await loadTrainingData(context)).trainingStreak).toBe(1);
});

test('a schedule edit drops moves between future days', async () => {
  const context = await createTestContext();
  await movePlannedSession(context, { plannedDate: '2027-01-13', targetDate: '2027-01-14' });

  await saveWeeklySchedule(context, { weeklySchedule: TUESDAY_ONLY });

  expect((await readRecords(context)).SessionMove).toEqual([]);
});

test('a schedule without a training day is refused', async () => {
  const context = await createTestContext();
  const weeklySchedule = Array(7).fill(null);

  await expect(saveWeeklySchedule(context, { weeklySchedule })).rejects.toThrow('at least one');
});

test.each([
  ['a scheduled day', '2027-01-13'],
  ['a day more than three days away', '2027-01-16'],
  ['a past day', '2027-01-10'],
])('a session cannot move to %s', async (_, targetDate) => {
  const context = await createTestContext();

  const result = movePlannedSession(context, { plannedDate: '2027-01-11', targetDate });

  await expect(result).rejects.toThrow('cannot move');
});
