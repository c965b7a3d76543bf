import { runSession, shiftContext } from '../../dev/scenarios/actions';
import { rateSession } from '../../services/sessions';
import { dismissSuggestion } from '../../services/suggestions';
import {
  answerSuggestion,
  loadSuggestion,
  runEasySessions,
  setMaxLoad,
} from '../helpers/suggestionSteps';
import { createTestContext } from '../helpers/testContext';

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
