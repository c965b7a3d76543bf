import {
  logSampleTweak,
  runSession,
  SAMPLE_BASELINE,
  shiftContext,
} from '../../dev/scenarios/actions';
import { adjustProtocol } from '../../services/adjustments';
import { saveBaselineTest } from '../../services/baseline';
import { saveCheckIn } from '../../services/checkIns';
import { acceptSuggestion, dismissSuggestion } from '../../services/suggestions';
import {
  answerSuggestion,
  loadSuggestion,
  runEasySessions,
  setMaxLoad,
} from '../helpers/suggestionSteps';
import { createTestContext, readProtocolState } from '../helpers/testContext';

describe('layoff', () => {
  test('suggests nothing after 13 days', async () => {
    const context = await createTestContext({ scenario: 'new-plan' });

    expect(await loadSuggestion(context, 13)).toBeNull();
  });

  test.each([
    [[14], 60.5],
    [[42], 53.5],
    [[14, 42], 53.5],
  ])('accepting on days %j leaves Max Strength at %d kg', async (dayOffsets, expectedLoadKg) => {
    const context = await createTestContext({ scenario: 'new-plan' });

    for (const dayOffset of dayOffsets)
      await answerSuggestion(context, acceptSuggestion, dayOffset);

    expect((await readProtocolState(context, 'max')).loadKg).toBe(expectedLoadKg);
  });

  test('does not recur after a dismissal', async () => {
    const context = await createTestContext({ scenario: 'layoff' });

    await answerSuggestion(context, dismissSuggestion);

    expect(await loadSuggestion(context, 5)).toBeNull();
  });

  test('recurs with the next layoff', async () => {
    const context = await createTestContext({ scenario: 'layoff' });
    await answerSuggestion(context, dismissSuggestion);

    await runEasySessions(context, [0]);

    expect(await loadSuggestion(context, 14)).toMatchObject({ kind: 'layoff' });
  });

  test('does not raise a reduced load when travel moves the date back to day 41', async () => {
    const context = await createTestContext({ scenario: 'new-plan' });

    await answerSuggestion(context, acceptSuggestion, 42);

    expect(await loadSuggestion(context, 41)).toBeNull();
  });

  test('does not compound the two reductions after an adjustment of reps', async () => {
    const context = await createTestContext({ scenario: 'new-plan' });
    await answerSuggestion(context, acceptSuggestion, 14);
    await adjustProtocol(shiftContext(context, 20), { protocolId: 'power', values: { reps: 5 } });

    await answerSuggestion(context, acceptSuggestion, 42);

    expect((await readProtocolState(context, 'power')).loadKg).toBe(40.5);
  });
});

describe('recovery after a tweak', () => {
  test('raises the load by one step', async () => {
    const context = await createTestContext({ scenario: 'resolved-tweak' });

    await answerSuggestion(context, acceptSuggestion);

    expect((await readProtocolState(context, 'max')).loadKg).toBe(62.5);
  });

  test('stops at the load before the tweak', async () => {
    const context = await createTestContext({ scenario: 'resolved-tweak' });
    await setMaxLoad(context, 66);
    await runSession(context, { protocolId: 'max', rpe: 8 });

    await answerSuggestion(context, acceptSuggestion);

    expect((await readProtocolState(context, 'max')).loadKg).toBe(67);
  });

  test.each([
    ['a step was accepted', (context) => answerSuggestion(context, acceptSuggestion)],
    ['a session over target', (context) => runSession(context, { protocolId: 'max', rpe: 9 })],
    [
      'a retest',
      async (context) => {
        await saveBaselineTest(context, { ...SAMPLE_BASELINE, maxAddedKg: 0 });
        await runSession(context, { protocolId: 'max', rpe: 8 });
      },
    ],
  ])('is not suggested after %s', async (_, runAction) => {
    const context = await createTestContext({ scenario: 'resolved-tweak' });

    await runAction(context);

    expect(await loadSuggestion(context)).toBeNull();
  });
});

describe('stall', () => {
  test.each([
    [[{ rpe: 8 }, { rpe: 8 }, { rpe: 8 }], undefined],
    [[{ rpe: 9 }, { rpe: 8 }, { rpe: 7 }, { rpe: 8 }], 'stallAdvance'],
    [[{ rpe: 8 }, { rpe: 8 }, { rpe: 8 }, { rpe: 9 }], undefined],
    [[{ rpe: 9 }, { rpe: 8, missedHangs: 1 }, { rpe: 8 }, { rpe: 8 }], 'stallDeload'],
  ])('the sessions %j suggest %s', async (ratings, expectedKind) => {
    const context = await createTestContext();

    for (const rating of ratings) await runSession(context, { protocolId: 'max', ...rating });

    expect((await loadSuggestion(context))?.kind).toBe(expectedKind);
  });

  test('an accepted advance adds one step and resets stallCount', async () => {
    const context = await createTestContext({ scenario: 'plateau' });

    await answerSuggestion(context, acceptSuggestion);

    expect(await readProtocolState(context, 'max')).toMatchObject({ loadKg: 69, stallCount: 0 });
  });

  test('has lower priority than a layoff', async () => {
    const context = await createTestContext({ scenario: 'plateau' });

    expect(await loadSuggestion(context, 7)).toMatchObject({ kind: 'layoff' });
  });
});

test.each([
  ['a tweak is active', (context) => logSampleTweak(context, { pain: 1 })],
  ['rest is recommended', (context) => saveCheckIn(context, { soreness: 5, sleep: 1, energy: 1 })],
])('suggests neither more load nor a retest while %s', async (_, runAction) => {
  const context = await createTestContext();
  await runAction(context);

  await setMaxLoad(context, 90);
  for (const rpe of [8, 8, 8, 8]) await runSession(context, { protocolId: 'power', rpe });

  expect(await loadSuggestion(context)).toBeNull();
});

test('a suggestion cannot be accepted twice', async () => {
  const context = await createTestContext({ scenario: 'layoff' });
  const suggestion = await loadSuggestion(context);
  await acceptSuggestion(context, suggestion);

  await expect(acceptSuggestion(context, suggestion)).rejects.toThrow('do not match');
});
