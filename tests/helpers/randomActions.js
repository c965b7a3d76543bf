// Generates what a climber can do through the screens, and runs it through the real services.

import * as fc from 'fast-check';
import { logSampleTweak, runSession, SAMPLE_BASELINE } from '../../dev/scenarios/actions';
import { MS_PER_DAY } from '../../domain/dates';
import { VARIABLE_LIMITS } from '../../domain/limits';
import { listAdjustableVariables, PROTOCOL_IDS } from '../../domain/protocols';
import { listMoveTargets } from '../../domain/schedule';
import { canRateSession } from '../../domain/sessions';
import { selectLatestSession } from '../../database/sessions';
import { adjustProtocol, adoptActualLoad, revertSessionChange } from '../../services/adjustments';
import { saveBaselineTest } from '../../services/baseline';
import { saveCheckIn } from '../../services/checkIns';
import { saveProfile } from '../../services/profile';
import { movePlannedSession, saveWeeklySchedule } from '../../services/schedule';
import {
  abandonInterruptedSession,
  beginSession,
  rateSession,
  removeSession,
} from '../../services/sessions';
import { acceptSuggestion, dismissSuggestion } from '../../services/suggestions';
import { editTweak, resolveTweak } from '../../services/tweaks';

const EXPECTED_REFUSAL = /is hidden while rest is recommended|has no change to revert/;

const rating = fc.integer({ min: 1, max: 5 });
const protocolId = fc.constantFrom(...PROTOCOL_IDS);

/** Every action reads its parameters from one record of random values. */
const actionValues = fc.record({
  protocolId,
  rpe: fc.integer({ min: 0, max: 10 }),
  pain: fc.integer({ min: 0, max: 10 }),
  index: fc.nat({ max: 99 }),
  ratings: fc.record({ soreness: rating, sleep: rating, energy: rating }),
  bodyWeightKg: fc.constantFrom(30, 52.3, 70, 200),
  weightStepKg: fc.constantFrom(null, 1.25, 5),
  maxAddedKg: fc.constantFrom(-15, 0, 14, 150),
  limit: fc.constantFrom('min', 'max'),
  weeklySchedule: fc.tuple(protocolId, ...Array(6).fill(fc.option(protocolId, { freq: 2 }))),
});

function pickItem(items, index) {
  return items[index % items.length];
}

function advanceDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * MS_PER_DAY);
}

/** Each entry is `[weight, runAction(context, values)]`. `values` include the training data. */
const ACTIONS = {
  waitDays: [30, (context, { index }) => advanceDays(pickItem([1, 2, 3, 5], index))],
  waitLayoffDays: [2, (context, { index }) => advanceDays(pickItem([15, 45], index))],
  saveCheckIn: [8, (context, { ratings }) => saveCheckIn(context, ratings)],
  runRatedSession: [20, (context, { protocolId, rpe }) => runSession(context, { protocolId, rpe })],
  runSessionOnTarget: [
    20,
    (context, { protocolId, protocolStates, index }) => {
      const missedHangs = pickItem([0, 0, 0, 1], index);
      return runSession(context, {
        protocolId,
        missedHangs,
        rpe: protocolStates[protocolId].targetRpe,
      });
    },
  ],
  skipRating: [2, (context, { protocolId }) => runSession(context, { protocolId })],
  abandonSession: [
    3,
    (context, { protocolId }) => runSession(context, { protocolId, completedSets: 1 }),
  ],
  killSession: [
    2,
    async (context, { protocolId }) => {
      await beginSession(context, { protocolId });
      await abandonInterruptedSession(context);
    },
  ],
  editRpe: [
    3,
    (context, { session, rpe }) =>
      session && canRateSession(session) && rateSession(context, { sessionId: session.id, rpe }),
  ],
  deleteSession: [
    2,
    (context, { session }) => session && removeSession(context, { sessionId: session.id }),
  ],
  revertChange: [
    2,
    (context, { session }) => session && revertSessionChange(context, { sessionId: session.id }),
  ],
  adoptLoad: [
    1,
    (context, { session }) => session && adoptActualLoad(context, { sessionId: session.id }),
  ],
  logTweak: [
    1,
    (context, { pain, index }) => logSampleTweak(context, { pain, hasWarningSigns: index < 20 }),
  ],
  updatePain: [
    3,
    (context, { activeTweaks: [tweak], pain }) =>
      tweak && editTweak(context, { tweakId: tweak.id, pain }),
  ],
  resolveTweak: [
    5,
    (context, { activeTweaks: [tweak] }) => tweak && resolveTweak(context, { tweakId: tweak.id }),
  ],
  acceptSuggestion: [
    12,
    (context, { suggestion }) => suggestion && acceptSuggestion(context, suggestion),
  ],
  dismissSuggestion: [
    2,
    (context, { suggestion }) => suggestion && dismissSuggestion(context, suggestion),
  ],
  adjustToLimit: [
    3,
    (context, { protocolId, index, limit }) => {
      const variable = pickItem(listAdjustableVariables(protocolId), index);
      return adjustProtocol(context, {
        protocolId,
        values: { [variable]: VARIABLE_LIMITS[variable][limit] },
      });
    },
  ],
  editProfile: [
    1,
    (context, { bodyWeightKg, weightStepKg }) =>
      saveProfile(context, { bodyWeightKg, weightStepKg }),
  ],
  saveRetest: [
    1,
    (context, { maxAddedKg }) => saveBaselineTest(context, { ...SAMPLE_BASELINE, maxAddedKg }),
  ],
  editSchedule: [
    1,
    (context, { weeklySchedule }) => saveWeeklySchedule(context, { weeklySchedule }),
  ],
  moveSession: [
    2,
    (context, { calendar: { schedule }, dailyPlan: { nextSession }, currentDate, index }) => {
      if (nextSession === null) return null;
      const request = { plannedDate: nextSession.date, currentDate, completedDates: [currentDate] };
      const targetDate = pickItem(listMoveTargets(schedule, request), index);
      return (
        targetDate && movePlannedSession(context, { plannedDate: nextSession.date, targetDate })
      );
    },
  ],
};

const actionName = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
);

export const randomAction = fc.record({ name: actionName, values: actionValues });

/** Runs an action. The two refusals that the screens prevent are expected; other errors propagate. */
export async function runRandomAction(context, { name, values }, trainingData) {
  const [, runAction] = ACTIONS[name];
  const session = await context.database.read(selectLatestSession);
  try {
    await runAction(context, { ...trainingData, ...values, session });
  } catch (error) {
    if (!EXPECTED_REFUSAL.test(error.message)) throw error;
  }
}
