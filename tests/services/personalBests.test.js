import { selectSession } from '../../database/sessions';
import { runSession, SAMPLE_BASELINE } from '../../dev/scenarios/actions';
import { saveBaselineTest } from '../../services/baseline';
import { removeSession } from '../../services/sessions';
import { readNewBests, readPersonalBests } from '../../services/steps/personalBests';
import { formatPersonalBest } from '../../utils/formatPersonalBest';
import { recordQueryPlans } from '../helpers/queryPlans';
import { createTestContext } from '../helpers/testContext';

function runMaxSession(context, fields) {
  return runSession(context, { protocolId: 'max', rpe: 8, ...fields });
}

async function listNewBestNames(context, sessionId, units = 'kg') {
  const bests = await context.database.read(async (connection) =>
    readNewBests(connection, await selectSession(connection, sessionId)),
  );
  return bests.map((best) => formatPersonalBest(best, units));
}

async function listBestsOfKind(context, kind) {
  const bests = await context.database.read(readPersonalBests);
  return bests.filter((best) => best.kind === kind);
}

describe('readNewBests', () => {
  test('a first session sets none', async () => {
    const context = await createTestContext();
    const sessionId = await runMaxSession(context);

    expect(await listNewBestNames(context, sessionId)).toEqual([]);
  });

  test('the first session of a longer protocol sets none', async () => {
    const context = await createTestContext();
    await runMaxSession(context);
    const sessionId = await runSession(context, { protocolId: 'capacity', rpe: 6 });

    expect(await listNewBestNames(context, sessionId)).toEqual([]);
  });

  test.each([
    ['kg', 'Heaviest Max Strength on 20 mm: 69.0 kg'],
    ['lb', 'Heaviest Max Strength on 20 mm: 152.1 lb'],
  ])('names a heavier actual load in %s', async (units, expectedName) => {
    const context = await createTestContext();
    await runMaxSession(context);
    const sessionId = await runMaxSession(context, { actualLoadKg: 69 });

    expect(await listNewBestNames(context, sessionId, units)).toEqual([expectedName]);
  });

  test.each([
    ['an equal load', { actualLoadKg: 67 }],
    ['a load that differs by pound rounding', { actualLoadKg: 67.02 }],
    ['a heavier load with a missed hang', { actualLoadKg: 69, missedHangs: 1 }],
    ['a heavier session that ended early', { actualLoadKg: 69, completedSets: 4 }],
  ])('%s sets none', async (_, fields) => {
    const context = await createTestContext();
    await runMaxSession(context);
    const sessionId = await runMaxSession(context, fields);

    expect(await listNewBestNames(context, sessionId)).toEqual([]);
  });

  test('ignores an earlier heavier session that had a missed hang', async () => {
    const context = await createTestContext();
    await runMaxSession(context);
    await runMaxSession(context, { actualLoadKg: 75, missedHangs: 1 });
    const sessionId = await runMaxSession(context, { actualLoadKg: 69 });

    expect(await listNewBestNames(context, sessionId)).toHaveLength(1);
  });

  test('ignores later sessions', async () => {
    const context = await createTestContext();
    await runMaxSession(context);
    const sessionId = await runMaxSession(context, { actualLoadKg: 69 });
    await runMaxSession(context, { actualLoadKg: 75 });

    expect(await listNewBestNames(context, sessionId)).toHaveLength(1);
  });

  test('does not compare loads across edges', async () => {
    const context = await createTestContext();
    await runMaxSession(context);
    await saveBaselineTest(context, { ...SAMPLE_BASELINE, edgeMm: 30, maxAddedKg: 30 });
    const sessionId = await runMaxSession(context);

    expect(await listNewBestNames(context, sessionId)).toEqual([]);
  });

  test('names more time on the edge than any earlier session had', async () => {
    const context = await createTestContext();
    await runSession(context, { protocolId: 'capacity', rpe: 3 });
    const sessionId = await runSession(context, { protocolId: 'capacity', rpe: 6 });

    expect(await listNewBestNames(context, sessionId)).toEqual(['Most time on the edge: 3:36']);
  });

  test('reads each earlier best from an index without sorting', async () => {
    const context = await createTestContext({ scenario: 'one-month' });
    const sessionId = await runSession(context, { protocolId: 'capacity', rpe: 6 });

    const steps = await recordQueryPlans(context, () => listNewBestNames(context, sessionId));

    expect(steps.filter((step) => !/USING (INDEX|INTEGER PRIMARY KEY)/.test(step))).toEqual([]);
  });
});

describe('readPersonalBests', () => {
  test('keeps the best baseline of each edge', async () => {
    const context = await createTestContext();
    await saveBaselineTest(context, { ...SAMPLE_BASELINE, maxAddedKg: 7 });
    await saveBaselineTest(context, { ...SAMPLE_BASELINE, edgeMm: 15, maxAddedKg: 0 });

    expect(await listBestsOfKind(context, 'baseline')).toMatchObject([
      { edgeMm: 20, value: 120 },
      { edgeMm: 15, value: 100 },
    ]);
  });

  test('keeps the heaviest load of each edge', async () => {
    const context = await createTestContext();
    await runMaxSession(context, { actualLoadKg: 72 });
    await runMaxSession(context);
    await saveBaselineTest(context, { ...SAMPLE_BASELINE, edgeMm: 15, maxAddedKg: 0 });
    await runMaxSession(context);

    expect(await listBestsOfKind(context, 'load')).toMatchObject([
      { edgeMm: 20, value: 72 },
      { edgeMm: 15, value: 56 },
    ]);
  });

  test('selects the earliest of equal sessions', async () => {
    const context = await createTestContext();
    const recordId = await runMaxSession(context);
    await runMaxSession(context);

    expect(await listBestsOfKind(context, 'load')).toMatchObject([{ recordId }]);
  });

  test('does not count missed hangs as time on the edge', async () => {
    const context = await createTestContext();
    await runSession(context, { protocolId: 'capacity', rpe: 6, missedHangs: 6 });
    await runSession(context, { protocolId: 'power', rpe: 8 });

    expect(await listBestsOfKind(context, 'volume')).toMatchObject([
      { protocolId: 'power', value: 126 },
    ]);
  });

  test('drops the best of a deleted session', async () => {
    const context = await createTestContext();
    await runMaxSession(context);
    const sessionId = await runMaxSession(context, { actualLoadKg: 72 });

    await removeSession(context, { sessionId });

    expect(await listBestsOfKind(context, 'load')).toMatchObject([{ value: 67 }]);
  });
});
