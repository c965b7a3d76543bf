import {
  logSampleTweak,
  runSession,
  SAMPLE_BASELINE,
  shiftContext,
} from '../../dev/scenarios/actions';
import { adjustProtocol } from '../../services/adjustments';
import { saveBaselineTest } from '../../services/baseline';
import { saveCheckIn } from '../../services/checkIns';
import { rateSession } from '../../services/sessions';
import { acceptSuggestion, dismissSuggestion } from '../../services/suggestions';
import { loadTrainingData } from '../../services/trainingData';
import { createTestContext, readProtocolState } from '../helpers/testContext';

async function loadSuggestion(context, dayOffset = 0) {
  return (await loadTrainingData(shiftContext(context, dayOffset))).suggestion;
}

async function answerSuggestion(context, service, dayOffset = 0) {
  await service(shiftContext(context, dayOffset), await loadSuggestion(context, dayOffset));
}

async function runEasySessions(context, dayOffsets) {
  for (const dayOffset of dayOffsets) {
    await runSession(shiftContext(context, dayOffset), { protocolId: 'capacity', rpe: 3 });
  }
}

function setMaxLoad(context, load) {
  return adjustProtocol(context, { protocolId: 'max', values: { load } });
}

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

  test('stays away after it is dismissed', async () => {
    const context = await createTestContext({ scenario: 'layoff' });

    await answerSuggestion(context, dismissSuggestion);

    expect(await loadSuggestion(context, 5)).toBeNull();
  });

  test('returns with the next layoff', async () => {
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

describe('retest', () => {
  test('is suggested when Max Strength exceeds the baseline total', async () => {
    const context = await createTestContext();

    await setMaxLoad(context, 84.5);

    expect(await loadSuggestion(context)).toMatchObject({
      kind: 'retest',
      cause: 'loadAboveBaseline',
    });
  });

  test.each([
    [[86], undefined],
    [[80, 86], 'retest'],
  ])('after a dismissal, the loads %j suggest %s', async (loads, expectedKind) => {
    const context = await createTestContext();
    await setMaxLoad(context, 84.5);
    await answerSuggestion(context, dismissSuggestion);

    for (const load of loads) await setMaxLoad(shiftContext(context, 1), load);

    expect((await loadSuggestion(context, 1))?.kind).toBe(expectedKind);
  });

  test.each([
    ['regular training for 8 weeks', [20, 35, 42, 49, 56], 'baselineAge'],
    ['regular training for under 8 weeks', [20, 35, 42, 49, 55], undefined],
    ['irregular training for 8 weeks', [20, 45, 56], undefined],
    ['one session after a long layoff', [60], undefined],
    ['two sessions after a long layoff', [60, 62], 'longLayoff'],
  ])('after %s on days %j the cause is %s', async (_, dayOffsets, expectedCause) => {
    const context = await createTestContext({ scenario: 'new-plan' });

    await runEasySessions(context, dayOffsets);

    expect((await loadSuggestion(context, dayOffsets.at(-1)))?.cause).toBe(expectedCause);
  });

  test('reports no long layoff after 20 weekly sessions', async () => {
    const context = await createTestContext({ scenario: 'new-plan' });
    const dayOffsets = Array.from({ length: 20 }, (_, weekIndex) => (weekIndex + 1) * 7);

    await runEasySessions(context, dayOffsets);

    expect((await loadSuggestion(context, 140)).cause).toBe('baselineAge');
  });

  test('recurs after a dismissal when a second long layoff ends', async () => {
    const context = await createTestContext({ scenario: 'new-plan' });
    await runEasySessions(context, [56, 58]);
    await answerSuggestion(context, dismissSuggestion, 58);

    await runEasySessions(context, [100, 102]);

    expect(await loadSuggestion(context, 102)).toMatchObject({ cause: 'longLayoff' });
  });

  test('does not recur after a dismissal for the same long layoff', async () => {
    const context = await createTestContext({ scenario: 'new-plan' });
    await runEasySessions(context, [53, 55]);

    await answerSuggestion(context, dismissSuggestion, 55);

    expect(await loadSuggestion(context, 56)).toBeNull();
  });

  test('does not recur after a dismissal when an RPE edit repeats the same advance', async () => {
    const context = await createTestContext();
    await setMaxLoad(context, 84);
    const sessionId = await runSession(context, { protocolId: 'max', rpe: 5 });
    await answerSuggestion(context, dismissSuggestion);

    await rateSession(shiftContext(context, 1), { sessionId, rpe: 6 });

    expect(await loadSuggestion(context, 1)).toBeNull();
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

  test('yields to a layoff', async () => {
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
