// Every service that writes belongs in WRITE_CASES, with data that runs its longest code path.

import {
  runSession,
  SAMPLE_BASELINE,
  SAMPLE_PROFILE,
  SAMPLE_TWEAK,
} from '../../dev/scenarios/actions';
import * as adjustments from '../../services/adjustments';
import * as baseline from '../../services/baseline';
import { removeCheckIn, saveCheckIn } from '../../services/checkIns';
import { deleteAllData } from '../../services/dataDeletion';
import { cacheEntitlement } from '../../services/entitlement';
import { saveProfile } from '../../services/profile';
import { saveCheckInReminder, saveRestReminder, syncReminders } from '../../services/reminders';
import { restoreBackup } from '../../services/restore';
import { movePlannedSession, saveWeeklySchedule } from '../../services/schedule';
import * as sessions from '../../services/sessions';
import { acceptSuggestion, dismissSuggestion } from '../../services/suggestions';
import { editTweak, logTweak, removeTweak, resolveTweak } from '../../services/tweaks';
import { readSampleBackup } from '../helpers/backups';
import { dumpDatabase } from '../helpers/databaseDump';
import { createTestContext } from '../helpers/testContext';

const RATINGS = { soreness: 2, sleep: 3, energy: 3 };
const MOVE = { plannedDate: '2027-01-13', targetDate: '2027-01-14' };
const EARLY_SESSION = { protocolId: 'power', plannedDate: '2027-01-12' };
const LAYOFF = { causeKeys: ['layoff:2026-12-22:10'] };
const WEEKLY_SCHEDULE = ['max', null, null, null, null, null, null];

const beginEarlySession = (context) => sessions.beginSession(context, EARLY_SESSION);
const runEarlySession = (context) => runSession(context, { ...EARLY_SESSION, rpe: 8 });
const runLightSession = (context) => runSession(context, { protocolId: 'max', actualLoadKg: 60 });
const saveRetest = (context) => baseline.saveBaselineTest(context, SAMPLE_BASELINE);
const saveDraft = (context) => baseline.saveBaselineDraft(context, { attempts: [] });
const saveMove = (context) => movePlannedSession(context, MOVE);
const saveReminderTime = (context) => saveProfile(context, { reminderTime: '19:00' });

/** Each case is `[service, scenario, input, prepareData]`. */
const WRITE_CASES = [
  [saveProfile, 'subscribed', SAMPLE_PROFILE],
  [saveProfile, 'training-day', { bodyWeightKg: 72 }],
  [baseline.saveBaselineTest, 'profile-only', SAMPLE_BASELINE, saveDraft],
  [baseline.saveBaselineTest, 'rpe-pending', { ...SAMPLE_BASELINE, maxAddedKg: 20 }],
  [baseline.removeBaselineTest, 'training-day', { baselineId: 1 }, saveRetest],
  [baseline.saveBaselineDraft, 'profile-only', { attempts: [] }],
  [baseline.discardBaselineDraft, 'profile-only', {}, saveDraft],
  [sessions.beginSession, 'rpe-pending', { protocolId: 'max' }],
  [sessions.beginSession, 'interrupted-session', { protocolId: 'power' }],
  [sessions.saveCompletedSets, 'interrupted-session', { sessionId: 1, completedSets: 3 }],
  [sessions.endSession, 'interrupted-session', { sessionId: 1, completedSets: 2 }],
  [sessions.endSession, 'day-off', { sessionId: 2, completedSets: 3 }, beginEarlySession],
  [sessions.abandonInterruptedSession, 'interrupted-session'],
  [
    sessions.dismissInterruptionNotice,
    'interrupted-session',
    { sessionId: 1 },
    sessions.abandonInterruptedSession,
  ],
  [sessions.rateSession, 'rpe-pending', { sessionId: 1, rpe: 5 }],
  [sessions.rateSession, 'done-today', { sessionId: 1, rpe: 10 }],
  [sessions.removeSession, 'day-off', { sessionId: 2 }, runEarlySession],
  [
    adjustments.adjustProtocol,
    'rpe-pending',
    { protocolId: 'power', values: { load: 55, reps: 7 } },
  ],
  [adjustments.revertSessionChange, 'done-today', { sessionId: 1 }],
  [adjustments.adoptActualLoad, 'training-day', { sessionId: 1 }, runLightSession],
  [saveCheckIn, 'training-day', RATINGS],
  [saveCheckIn, 'done-today', RATINGS],
  [removeCheckIn, 'done-today', { checkInId: 1 }],
  [logTweak, 'rpe-pending', SAMPLE_TWEAK],
  [editTweak, 'active-tweak', { tweakId: 1, pain: 2 }],
  [resolveTweak, 'active-tweak', { tweakId: 1 }],
  [removeTweak, 'active-tweak', { tweakId: 1 }],
  [saveWeeklySchedule, 'training-day', { weeklySchedule: WEEKLY_SCHEDULE }, saveMove],
  [movePlannedSession, 'training-day', MOVE],
  [acceptSuggestion, 'layoff', LAYOFF],
  [dismissSuggestion, 'layoff', LAYOFF],
  [saveCheckInReminder, 'training-day', { reminderTime: '19:00' }],
  [saveRestReminder, 'training-day', { isRestReminderEnabled: true }],
  [syncReminders, 'training-day', {}, saveReminderTime],
  [cacheEntitlement, 'training-day', { active: false, productId: null, expiresAt: null }],
  [restoreBackup, 'done-today', readSampleBackup()],
  [deleteAllData, 'done-today'],
].map(([service, scenario, input, prepareData]) => ({
  serviceName: service.name,
  scenario,
  prepareData,
  runService: (context) => service(context, input),
}));

/**
 * Fails the service's first statement, then its second, and so on until the service succeeds.
 * Returns each failure's `sql` and the `rows` that it left.
 */
async function failEachStatement(context, runService) {
  const failures = [];
  for (let failingIndex = 0; ; failingIndex += 1) {
    const statements = [];
    context.sqlite.failStatements((sql) => {
      statements.push(sql);
      return statements.length === failingIndex + 1;
    });
    const [{ status, reason }] = await Promise.allSettled([runService(context)]);
    context.sqlite.failStatements(() => false);

    if (status === 'fulfilled') return failures;
    if (!reason.message.startsWith('simulated failure')) throw reason;
    failures.push({ sql: statements[failingIndex], rows: await dumpDatabase(context) });
  }
}

// A failure after the commit of restoreBackup or deleteAllData is logged and not thrown.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test.each(WRITE_CASES)(
  '$serviceName in $scenario changes nothing when any one statement fails',
  async ({ scenario, prepareData, runService }) => {
    const context = await createTestContext({ scenario });
    await prepareData?.(context);
    const initialRows = await dumpDatabase(context);

    const failures = await failEachStatement(context, runService);

    expect(failures).toEqual(failures.map(({ sql }) => ({ sql, rows: initialRows })));
    // These two prove that the case reached its commit, and that it does write.
    expect(failures.at(-1).sql).toBe('COMMIT');
    expect(await dumpDatabase(context)).not.toEqual(initialRows);
  },
);
