import {
  deleteBaselineDraft,
  selectBaselineDraft,
  upsertBaselineDraft,
} from '../database/baselineDraft';
import {
  deleteBaselineTest,
  insertBaselineTest,
  selectBaselineTests,
} from '../database/baselineTests';
import { insertActivePlan, selectActivePlan } from '../database/plans';
import { updateProfile } from '../database/profile';
import { selectProtocolStates, upsertProtocolState } from '../database/protocolStates';
import { calculateHangPercent } from '../domain/baselineTest';
import { addDays } from '../domain/dates';
import { listRetestUpdates } from '../domain/progression';
import { createProtocolStates, PROTOCOL_IDS } from '../domain/protocols';
import { DEFAULT_WEEKLY_SCHEDULE } from '../domain/schedule';
import { getCurrentTime } from './currentTime';
import { applyProtocolUpdates } from './steps/protocolUpdates';

async function insertProtocolStates(connection, protocolStates) {
  for (const protocolId of PROTOCOL_IDS) {
    await upsertProtocolState(connection, protocolStates[protocolId]);
  }
}

async function replaceProtocolStates(connection, retestedStates, time) {
  const currentStates = await selectProtocolStates(connection);
  const updates = PROTOCOL_IDS.flatMap((protocolId) =>
    listRetestUpdates(currentStates[protocolId], retestedStates[protocolId]),
  );
  await applyProtocolUpdates(connection, updates, { time });
}

/**
 * Stores a first test or a retest and builds the plan from it. `profileChanges` are the profile
 * fields confirmed during the test. `weeklySchedule` applies to a first test; a retest keeps its own.
 */
export function saveBaselineTest({ database, clock }, input) {
  const { edgeMm, maxAddedKg, repeaterReps } = input;
  const { profileChanges = {}, weeklySchedule = DEFAULT_WEEKLY_SCHEDULE } = input;
  const time = getCurrentTime(clock);

  return database.write(async (connection) => {
    const { bodyWeightKg } = await updateProfile(connection, profileChanges);
    const baseline = await insertBaselineTest(connection, {
      ...time,
      bodyWeightKg,
      edgeMm,
      maxAddedKg,
      maxPctBW: calculateHangPercent(maxAddedKg, bodyWeightKg),
      repeaterReps,
    });

    const previousPlan = await selectActivePlan(connection);
    const protocolStates = createProtocolStates(baseline);
    if (previousPlan) await replaceProtocolStates(connection, protocolStates, time);
    else await insertProtocolStates(connection, protocolStates);

    await insertActivePlan(connection, {
      baselineId: baseline.id,
      createdAt: time.date,
      startsOn: addDays(time.localDate, 1),
      weeklySchedule: previousPlan?.weeklySchedule ?? weeklySchedule,
    });
    await deleteBaselineDraft(connection);
    return baseline;
  });
}

/** Returns `{ baseline, previousBaseline }`, each null where there is no such test. */
export function loadBaselineDetail({ database }, { baselineId }) {
  return database.read(async (connection) => {
    const baselines = await selectBaselineTests(connection);
    const index = baselines.findIndex(({ id }) => id === baselineId);
    return { baseline: baselines[index] ?? null, previousBaseline: baselines[index - 1] ?? null };
  });
}

/** Deletes a test that a later one replaced. */
export function removeBaselineTest({ database }, { baselineId }) {
  return database.write(async (connection) => {
    const activePlan = await selectActivePlan(connection);
    if (activePlan.baselineId === baselineId) {
      throw new RangeError(`baselineId ${baselineId} belongs to the active plan`);
    }
    await deleteBaselineTest(connection, baselineId);
  });
}

/** Returns today's unfinished test, or null. A draft expires at the end of its day. */
export function loadBaselineDraft({ database, clock }) {
  return database.read((connection) => selectBaselineDraft(connection, clock.getLocalDate()));
}

export function saveBaselineDraft({ database, clock }, content) {
  const localDate = clock.getLocalDate();
  return database.write((connection) => upsertBaselineDraft(connection, { localDate, content }));
}

export function discardBaselineDraft({ database }) {
  return database.write(deleteBaselineDraft);
}
