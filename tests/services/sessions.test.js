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

describe('rateSession', () => {
  test.each([-1, 11, 7.5])('refuses RPE %d', async (rpe) => {
    const context = await createTestContext({ scenario: 'rpe-pending' });

    await expect(rateSession(context, { sessionId: 1, rpe })).rejects.toThrow(/^rpe: /);
  });

  test('refuses a note of 2,001 characters', async () => {
    const context = await createTestContext({ scenario: 'rpe-pending' });
    const note = 'a'.repeat(2001);

    await expect(rateSession(context, { sessionId: 1, rpe: 8, note })).rejects.toThrow(/^note: /);
  });

  test('stores SQL in a note as text', async () => {
    const context = await createTestContext({ scenario: 'rpe-pending' });

    await rateSession(context, { sessionId: 1, rpe: 8, note: "'); DROP TABLE Session; --" });

    expect((await readRecords(context)).Session[0].note).toBe("'); DROP TABLE Session; --");
  });

  test('an edit of the latest session replaces its change', async () => {
    const context = await createTestContext();
    const sessionId = await runSession(context, { protocolId: 'power', rpe: 5 });

    await rateSession(context, { sessionId, rpe: 10 });

    const { ProgressionChange } = await readRecords(context);
    expect(ProgressionChange).toMatchObject([{ from: 50.5, to: 48.5, reason: 'regress' }]);
  });

  test('an edit of the latest session recomputes the state from its snapshot', async () => {
    const context = await createTestContext();
    const sessionId = await runSession(context, { protocolId: 'power', rpe: 5 });

    await rateSession(context, { sessionId, rpe: 8 });

    const expectedFields = { loadKg: 50.5, nextVariable: 'load', stallCount: 1 };
    expect(await readProtocolState(context, 'power')).toMatchObject(expectedFields);
  });

  test('lowering the RPE of an abandoned session undoes its regress', async () => {
    const context = await createTestContext();
    const sessionId = await runSession(context, { protocolId: 'max', completedSets: 3, rpe: 10 });

    await rateSession(context, { sessionId, rpe: 8 });

    expect((await readProtocolState(context, 'max')).loadKg).toBe(67);
  });

  test.each([
    ['olderSession', (context) => runSession(context, { protocolId: 'capacity', rpe: 6 }), 52.5],
    ['protocolChanged', logSampleTweak, 47.5],
  ])(
    'an edit with status %s leaves the load alone',
    async (expectedStatus, runAction, expectedLoadKg) => {
      const context = await createTestContext();
      const sessionId = await runSession(context, { protocolId: 'power', rpe: 5 });
      await runAction(context);

      const { progressionStatus } = await rateSession(context, { sessionId, rpe: 10 });

      expect(progressionStatus).toBe(expectedStatus);
      expect((await readProtocolState(context, 'power')).loadKg).toBe(expectedLoadKg);
    },
  );

  test('a regress ignores holds when it looks for the last changed variable', async () => {
    const context = await createTestContext();
    for (const rpe of [5, 5, 8]) await runSession(context, { protocolId: 'power', rpe });

    await runSession(context, { protocolId: 'power', rpe: 10 });

    expect(await readProtocolState(context, 'power')).toMatchObject({ loadKg: 52.5, reps: 6 });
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

describe('removeSession', () => {
  test('recomputes the training streak', async () => {
    const context = await createTestContext({ scenario: 'done-today' });

    await removeSession(context, { sessionId: 1 });

    expect((await loadTrainingData(context)).trainingStreak).toBe(0);
  });

  test('does not undo progression', async () => {
    const context = await createTestContext({ scenario: 'done-today' });

    await removeSession(context, { sessionId: 1 });

    expect((await readProtocolState(context, 'max')).loadKg).toBe(69);
  });

  test('does not link its change to a later session that reuses its id', async () => {
    const context = await createTestContext({ scenario: 'done-today' });
    await removeSession(context, { sessionId: 1 });

    await runSession(context, { protocolId: 'max', rpe: 5 });

    expect((await readRecords(context)).ProgressionChange).toMatchObject([
      { sessionId: null, from: 67, to: 69 },
      { sessionId: 1, from: 69, to: 71 },
    ]);
  });

  test('does not let an edit of the previous session undo its progression', async () => {
    const context = await createTestContext({ scenario: 'done-today' });
    const sessionId = await runSession(context, { protocolId: 'max', rpe: 5 });
    await removeSession(context, { sessionId });

    await rateSession(context, { sessionId: 1, rpe: 8 });

    expect((await readProtocolState(context, 'max')).loadKg).toBe(71);
  });
});
