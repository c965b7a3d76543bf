import { runSession, SAMPLE_BASELINE, shiftContext } from '../../dev/scenarios/actions';
import {
  discardBaselineDraft,
  loadBaselineDetail,
  loadBaselineDraft,
  removeBaselineTest,
  saveBaselineDraft,
  saveBaselineTest,
} from '../../services/baseline';
import { loadTrainingData } from '../../services/trainingData';
import { createTestContext, readProtocolState, readRecords } from '../helpers/testContext';

const DRAFT = { attempts: [{ addedKg: 14, isHeld: true }] };
const RETEST = { edgeMm: 15, maxAddedKg: 20, repeaterReps: 16 };
const SUNDAY_SCHEDULE = ['max', null, null, null, null, null, null];

describe('a first test', () => {
  test('is stored with its date, body weight and percentage', async () => {
    const context = await createTestContext({ scenario: 'profile-only' });

    await saveBaselineTest(context, SAMPLE_BASELINE);

    expect((await readRecords(context)).BaselineTest).toMatchObject([
      { localDate: '2027-01-11', bodyWeightKg: 70, maxAddedKg: 14, maxPctBW: 120 },
    ]);
  });

  test('starts the chosen schedule on the next day', async () => {
    const context = await createTestContext({ scenario: 'profile-only' });

    await saveBaselineTest(context, { ...SAMPLE_BASELINE, weeklySchedule: SUNDAY_SCHEDULE });

    expect((await readRecords(context)).Plan).toMatchObject([
      { startsOn: '2027-01-12', weeklySchedule: SUNDAY_SCHEDULE, active: true },
    ]);
  });

  test.each([
    ['maxAddedKg', -56],
    ['maxAddedKg', 150.5],
    ['repeaterReps', 101],
    ['edgeMm', 18],
  ])('is refused with %s %d', async (field, value) => {
    const context = await createTestContext({ scenario: 'profile-only' });

    const result = saveBaselineTest(context, { ...SAMPLE_BASELINE, [field]: value });

    await expect(result).rejects.toThrow(field);
  });
});

describe('a retest', () => {
  test('builds the loads from the confirmed body weight', async () => {
    const context = await createTestContext();

    await saveBaselineTest(context, { ...RETEST, profileChanges: { bodyWeightKg: 80 } });

    expect(await readProtocolState(context, 'max')).toMatchObject({ loadKg: 80, edgeMm: 15 });
  });

  test('resets a variable that had progressed', async () => {
    const context = await createTestContext();
    await runSession(context, { protocolId: 'capacity', rpe: 3 });

    await saveBaselineTest(context, RETEST);

    expect((await readProtocolState(context, 'capacity')).hangSec).toBe(10);
  });

  test('keeps the schedule', async () => {
    const context = await createTestContext({ scenario: 'profile-only' });
    await saveBaselineTest(context, { ...SAMPLE_BASELINE, weeklySchedule: SUNDAY_SCHEDULE });

    await saveBaselineTest(context, RETEST);

    expect((await loadTrainingData(context)).plan.weeklySchedule).toEqual(SUNDAY_SCHEDULE);
  });

  test('keeps the training streak', async () => {
    const context = await createTestContext({ scenario: 'done-today' });

    await saveBaselineTest(context, RETEST);

    expect((await loadTrainingData(context)).trainingStreak).toBe(1);
  });

  test('keeps the training streak when it replaces a scheduled session', async () => {
    const context = await createTestContext({ scenario: 'done-today' });

    await saveBaselineTest(shiftContext(context, 2), RETEST);

    expect((await loadTrainingData(shiftContext(context, 3))).trainingStreak).toBe(1);
  });
});

describe('stored tests', () => {
  test.each([
    [1, { baseline: { id: 1 }, previousBaseline: null }],
    [2, { baseline: { id: 2 }, previousBaseline: { id: 1 } }],
    [3, { baseline: null, previousBaseline: null }],
  ])('of two, the detail of baselineId %i is %j', async (baselineId, expectedDetail) => {
    const context = await createTestContext();
    await saveBaselineTest(context, RETEST);

    expect(await loadBaselineDetail(context, { baselineId })).toMatchObject(expectedDetail);
  });

  test('a replaced test can be deleted', async () => {
    const context = await createTestContext();
    await saveBaselineTest(context, RETEST);

    await removeBaselineTest(context, { baselineId: 1 });

    expect((await readRecords(context)).BaselineTest).toMatchObject([{ id: 2 }]);
  });

  test('the test of the active plan cannot be deleted', async () => {
    const context = await createTestContext();

    await expect(removeBaselineTest(context, { baselineId: 1 })).rejects.toThrow('active plan');
  });
});

describe('a draft', () => {
  async function createContextWithDraft() {
    const context = await createTestContext({ scenario: 'profile-only' });
    await saveBaselineDraft(context, DRAFT);
    return context;
  }

  test('loads on the day it was stored', async () => {
    const context = await createContextWithDraft();

    expect(await loadBaselineDraft(context)).toEqual(DRAFT);
  });

  test('has expired on the next day', async () => {
    const context = await createContextWithDraft();

    expect(await loadBaselineDraft(shiftContext(context, 1))).toBeNull();
  });

  test('can be discarded', async () => {
    const context = await createContextWithDraft();

    await discardBaselineDraft(context);

    expect(await loadBaselineDraft(context)).toBeNull();
  });

  test('is removed when its test is saved', async () => {
    const context = await createContextWithDraft();

    await saveBaselineTest(context, SAMPLE_BASELINE);

    expect(await loadBaselineDraft(context)).toBeNull();
  });
});
