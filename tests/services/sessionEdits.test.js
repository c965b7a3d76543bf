import { logSampleTweak, runSession } from '../../dev/scenarios/actions';
import { rateSession, removeSession } from '../../services/sessions';
import { loadTrainingData } from '../../services/trainingData';
import { createTestContext, readProtocolState, readRecords } from '../helpers/testContext';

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

  describe.each([
    ['olderSession', (context) => runSession(context, { protocolId: 'capacity', rpe: 6 }), 52.5],
    ['protocolChanged', logSampleTweak, 47.5],
  ])('an edit in the case %s', (expectedStatus, runAction, expectedLoadKg) => {
    let context;

    beforeEach(async () => {
      context = await createTestContext();
      await runSession(context, { protocolId: 'power', rpe: 5 });
      await runAction(context);
    });

    test('returns that progressionStatus', async () => {
      const { progressionStatus } = await rateSession(context, { sessionId: 1, rpe: 10 });

      expect(progressionStatus).toBe(expectedStatus);
    });

    test('does not change the load', async () => {
      await rateSession(context, { sessionId: 1, rpe: 10 });

      expect((await readProtocolState(context, 'power')).loadKg).toBe(expectedLoadKg);
    });
  });

  test('a regress ignores holds when it looks for the last changed variable', async () => {
    const context = await createTestContext();
    for (const rpe of [5, 5, 8]) await runSession(context, { protocolId: 'power', rpe });

    await runSession(context, { protocolId: 'power', rpe: 10 });

    expect(await readProtocolState(context, 'power')).toMatchObject({ loadKg: 52.5, reps: 6 });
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
