import { logSampleTweak, runSession } from '../../dev/scenarios/actions';
import { saveProfile } from '../../services/profile';
import {
  abandonInterruptedSession,
  beginSession,
  rateSession,
  removeSession,
  saveCompletedSets,
} from '../../services/sessions';
import { loadTrainingData } from '../../services/trainingData';
import { createTestContext, readProtocolState, readRecords } from '../helpers/testContext';

describe('beginSession', () => {
  test('refuses Max Strength while rest is recommended', async () => {
    const context = await createTestContext({ scenario: 'low-readiness' });

    await expect(beginSession(context, { protocolId: 'max' })).rejects.toThrow('is hidden');
  });

  test('records the override while rest is recommended', async () => {
    const context = await createTestContext({ scenario: 'low-readiness' });

    const session = await beginSession(context, { protocolId: 'capacity' });

    expect(session.overrideReadiness).toBe(true);
  });

  test('keeps its body weight when the profile changes later', async () => {
    const context = await createTestContext();
    await beginSession(context, { protocolId: 'max' });

    await saveProfile(context, { bodyWeightKg: 75 });

    expect((await readRecords(context)).Session).toMatchObject([{ bodyWeightKg: 70 }]);
  });
});

test('a session interrupted before half its sets regresses once', async () => {
  const context = await createTestContext({ scenario: 'interrupted-session' });

  await abandonInterruptedSession(context);
  await abandonInterruptedSession(context);

  expect((await readRecords(context)).ProgressionChange).toMatchObject([{ from: 67, to: 65 }]);
});

describe('a completed session without an RPE', () => {
  test.each([
    ['another session starts', (context) => beginSession(context, { protocolId: 'capacity' })],
    ['its protocol changes', logSampleTweak],
  ])('gets a hold when %s', async (_, runAction) => {
    const context = await createTestContext({ scenario: 'rpe-pending' });

    await runAction(context);

    const [firstChange] = (await readRecords(context)).ProgressionChange;
    expect(firstChange).toMatchObject({ sessionId: 1, reason: 'hold', cause: 'unrated' });
  });

  test('does not count towards stallCount', async () => {
    const context = await createTestContext({ scenario: 'rpe-pending' });

    await beginSession(context, { protocolId: 'capacity' });

    expect((await readProtocolState(context, 'power')).stallCount).toBe(0);
  });
});

describe('a session that is closed only after a tweak cut its load', () => {
  async function createContextWithLateClose() {
    const context = await createTestContext({ scenario: 'interrupted-session' });
    await saveCompletedSets(context, { sessionId: 1, completedSets: 5 });
    await logSampleTweak(context, { pain: 1 });
    await abandonInterruptedSession(context);
    return context;
  }

  test('does not undo the cut when it gets its hold', async () => {
    const context = await createContextWithLateClose();

    await beginSession(context, { protocolId: 'capacity' });

    expect((await readProtocolState(context, 'max')).loadKg).toBe(60.5);
  });

  test('does not undo the cut when it is rated after its hold', async () => {
    const context = await createContextWithLateClose();
    const laterSessionId = await runSession(context, { protocolId: 'capacity', rpe: 6 });
    await removeSession(context, { sessionId: laterSessionId });

    await rateSession(context, { sessionId: 1, rpe: 5 });

    expect((await readProtocolState(context, 'max')).loadKg).toBe(60.5);
  });
});

describe('a planned session done early', () => {
  const EARLY_SESSION = { protocolId: 'power', plannedDate: '2027-01-12', rpe: 8 };

  test('moves to the day it was completed', async () => {
    const context = await createTestContext({ scenario: 'day-off' });

    await runSession(context, EARLY_SESSION);

    const expectedMove = { fromDate: '2027-01-12', toDate: '2027-01-11', protocolId: 'power' };
    expect((await readRecords(context)).SessionMove).toEqual([expectedMove]);
  });

  test('stays on its day when it is abandoned', async () => {
    const context = await createTestContext({ scenario: 'day-off' });

    await runSession(context, { ...EARLY_SESSION, completedSets: 2 });

    expect((await readRecords(context)).SessionMove).toEqual([]);
  });

  test('is planned on its own day again after it is deleted', async () => {
    const context = await createTestContext({ scenario: 'day-off' });
    const sessionId = await runSession(context, EARLY_SESSION);

    await removeSession(context, { sessionId });

    const { dailyPlan } = await loadTrainingData(context);
    expect(dailyPlan.nextSession).toEqual({ date: '2027-01-12', protocolId: 'power' });
  });
});
