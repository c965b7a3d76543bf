import { saveCheckIn } from '../../services/checkIns';
import { beginSession, endSession } from '../../services/sessions';
import { loadTrainingData } from '../../services/trainingData';
import { createTestContext, readRecords } from '../helpers/testContext';

async function saveCheckInAt(context, timestamp, soreness = 1) {
  jest.setSystemTime(Date.parse(timestamp));
  await saveCheckIn(context, { soreness, sleep: 4, energy: 4 });
}

test('a second check-in on a local date edits the first', async () => {
  const context = await createTestContext({ timeZone: 'America/New_York' });
  await saveCheckInAt(context, '2027-01-11T00:01:00-05:00', 1);

  await saveCheckInAt(context, '2027-01-11T23:59:00-05:00', 3);

  expect((await readRecords(context)).CheckIn).toMatchObject([{ date: '2027-01-11', soreness: 3 }]);
});

test.each([
  [
    '23-hour',
    ['2027-03-27T23:50:00+01:00', '2027-03-28T23:50:00+02:00', '2027-03-29T00:10:00+02:00'],
  ],
  [
    '25-hour',
    ['2027-10-30T00:10:00+02:00', '2027-10-31T23:50:00+01:00', '2027-11-01T00:10:00+01:00'],
  ],
])('the check-in streak continues across a %s day', async (_, timestamps) => {
  const context = await createTestContext({ timeZone: 'Europe/Berlin' });

  for (const timestamp of timestamps) await saveCheckInAt(context, timestamp);

  expect((await loadTrainingData(context)).checkInStreak).toBe(3);
});

test('a check-in keeps its date after a change of time zone', async () => {
  const context = await createTestContext({ timeZone: 'Asia/Tokyo' });
  await saveCheckInAt(context, '2027-01-12T08:00:00+09:00');

  context.clock.timeZone = 'America/Los_Angeles';
  jest.setSystemTime(Date.parse('2027-01-12T08:00:00-08:00'));

  expect((await loadTrainingData(context)).checkIn.date).toBe('2027-01-12');
});

test('travel to an earlier date does not reset the check-in streak', async () => {
  const context = await createTestContext({ timeZone: 'Asia/Tokyo' });
  await saveCheckInAt(context, '2027-01-11T20:00:00+09:00');
  await saveCheckInAt(context, '2027-01-12T08:00:00+09:00');

  context.clock.timeZone = 'Pacific/Honolulu';
  await saveCheckInAt(context, '2027-01-11T21:00:00-10:00');
  await saveCheckInAt(context, '2027-01-13T08:00:00-10:00');

  expect((await loadTrainingData(context)).checkInStreak).toBe(3);
});

test('a session that crosses midnight counts on its start date', async () => {
  const context = await createTestContext({ timestamp: '2027-01-11T23:55:00Z' });
  const session = await beginSession(context, { protocolId: 'max' });

  jest.setSystemTime(Date.parse('2027-01-12T00:08:00Z'));
  await endSession(context, { sessionId: session.id, completedSets: 5 });

  expect((await loadTrainingData(context)).trainingStreak).toBe(1);
});
