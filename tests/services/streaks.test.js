import { createSamplePlan, runSession, shiftContext } from '../../dev/scenarios/actions';
import { saveCheckIn } from '../../services/checkIns';
import { loadTrainingData } from '../../services/trainingData';
import { createTestContext } from '../helpers/testContext';

test.each([63, 64, 65, 600])('counts a check-in streak of %d days', async (dayCount) => {
  const context = await createTestContext();
  for (let dayOffset = -dayCount; dayOffset < 0; dayOffset += 1) {
    await saveCheckIn(shiftContext(context, dayOffset), { soreness: 1, sleep: 4, energy: 4 });
  }

  expect((await loadTrainingData(context)).checkInStreak).toBe(dayCount);
});

test('counts a training streak of 80 weekly sessions', async () => {
  const context = await createTestContext({ scenario: 'subscribed' });
  const weeklySchedule = [null, 'max', null, null, null, null, null];
  await createSamplePlan(context, { ageDays: 561, baseline: { weeklySchedule } });
  for (let dayOffset = -560; dayOffset < 0; dayOffset += 7) {
    await runSession(shiftContext(context, dayOffset), { protocolId: 'max', rpe: 8 });
  }

  expect((await loadTrainingData(context)).trainingStreak).toBe(80);
});
