import { deleteAllRecords } from '../../database/allRecords';
import { deleteEntitlementCache, upsertEntitlementCache } from '../../database/entitlementCache';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { DEFAULT_WEEKLY_SCHEDULE } from '../../domain/schedule';
import { PRODUCT_IDS } from '../../domain/subscription';
import { saveCheckIn } from '../../services/checkIns';
import { getCurrentTime } from '../../services/currentTime';
import { saveProfile } from '../../services/profile';
import { beginSession, saveCompletedSets } from '../../services/sessions';
import { editTweak, resolveTweak } from '../../services/tweaks';
import {
  createSamplePlan,
  logSampleTweak,
  runSession,
  SAMPLE_PROFILE,
  shiftContext,
} from './actions';
import { simulateHistory } from './simulateHistory';

const LONG_NOTE = 'Warmed up slowly, then the left hand kept opening on the last two hangs. '
  .repeat(30)
  .slice(0, MAX_NOTE_LENGTH);

async function createPlateau(context, rpe) {
  await createSamplePlan(context, { ageDays: 30 });
  for (const dayOffset of [-28, -21, -14, -7]) {
    await runSession(shiftContext(context, dayOffset), { protocolId: 'max', rpe });
  }
}

/** Each scenario stores data in an empty database, relative to the clock of its service context. */
export const SCENARIOS = {
  'fresh-install': async () => {},
  subscribed: async () => {},
  'profile-only': (context) => saveProfile(context, SAMPLE_PROFILE),
  'new-plan': (context) =>
    createSamplePlan(context, {
      ageDays: 0,
      baseline: { weeklySchedule: DEFAULT_WEEKLY_SCHEDULE },
    }),
  'training-day': (context) => createSamplePlan(context),
  'power-day': (context) => createSamplePlan(context, { dueProtocolId: 'power' }),
  'day-off': async (context) => {
    await createSamplePlan(shiftContext(context, -1));
    await runSession(shiftContext(context, -1), { protocolId: 'max', rpe: 8 });
  },
  'done-today': async (context) => {
    await createSamplePlan(context);
    await saveCheckIn(context, { soreness: 1, sleep: 4, energy: 4 });
    await runSession(context, { protocolId: 'max', rpe: 6 });
  },
  'rpe-pending': async (context) => {
    await createSamplePlan(context, { dueProtocolId: 'power' });
    await runSession(context, { protocolId: 'power' });
  },
  'interrupted-session': async (context) => {
    await createSamplePlan(context);
    const session = await beginSession(context, { protocolId: 'max' });
    await saveCompletedSets(context, { sessionId: session.id, completedSets: 2 });
  },
  'low-readiness': async (context) => {
    await createSamplePlan(context);
    await saveCheckIn(context, { soreness: 4, sleep: 3, energy: 2 });
  },
  'sore-fingers': async (context) => {
    await createSamplePlan(context);
    await saveCheckIn(context, { soreness: 4, sleep: 5, energy: 4 });
  },
  'active-tweak': async (context) => {
    await createSamplePlan(context);
    const tweakId = await logSampleTweak(shiftContext(context, -2), { pain: 6 });
    await editTweak(shiftContext(context, -1), { tweakId, pain: 5 });
  },
  'warning-signs': async (context) => {
    await createSamplePlan(context);
    await logSampleTweak(context, { pain: 2, hasWarningSigns: true });
  },
  'resolved-tweak': async (context) => {
    await createSamplePlan(context, { ageDays: 16 });
    const tweakId = await logSampleTweak(shiftContext(context, -15));
    await resolveTweak(shiftContext(context, -8), { tweakId });
    await runSession(shiftContext(context, -7), { protocolId: 'max', rpe: 7 });
  },
  layoff: (context) => createSamplePlan(context, { ageDays: 20 }),
  plateau: (context) => createPlateau(context, 8),
  'strained-plateau': (context) => createPlateau(context, 9),
  'retest-due': (context) => simulateHistory(context, { dayCount: 60, seed: 7_000 }),
  'extreme-values': async (context) => {
    await simulateHistory(context, {
      dayCount: 30,
      profile: { bodyWeightKg: 200, units: 'lb', assistMethod: 'scale' },
      baseline: { maxAddedKg: 60 },
      dueProtocolId: 'capacity',
    });
    await runSession(shiftContext(context, -1), { protocolId: 'power', rpe: 5, note: LONG_NOTE });
    await logSampleTweak(context, { pain: 3, note: LONG_NOTE });
    await logSampleTweak(context, { pain: 2, hand: 'R', finger: 'middle', location: 'PIP' });
    await logSampleTweak(context, { pain: 1, hand: 'R', finger: 'little', location: 'other' });
  },
  'one-month': (context) => simulateHistory(context, { dayCount: 30 }),
  'six-months': (context) => simulateHistory(context, { dayCount: 183 }),
  'one-year': (context) => simulateHistory(context, { dayCount: 365 }),
  'ten-years': (context) => simulateHistory(context, { dayCount: 3652 }),
  'ten-year-streak': (context) => simulateHistory(context, { dayCount: 3652, adherence: 1 }),
};

/** Replaces all stored data. Every scenario but 'fresh-install' has an active entitlement cache. */
export async function loadScenario(context, scenarioName) {
  const storeScenario = SCENARIOS[scenarioName];
  if (!storeScenario) throw new RangeError(`unknown scenarioName ${scenarioName}`);

  await context.database.write(async (connection) => {
    await deleteAllRecords(connection);
    await deleteEntitlementCache(connection);
    if (scenarioName === 'fresh-install') return;
    await upsertEntitlementCache(connection, {
      active: true,
      productId: PRODUCT_IDS.yearly,
      expiresAt: null,
      checkedAt: getCurrentTime(context.clock).date,
    });
  });
  await storeScenario(context);
}
