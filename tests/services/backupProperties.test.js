import * as fc from 'fast-check';
import { logSampleTweak, runSession, SAMPLE_BASELINE } from '../../dev/scenarios/actions';
import { BackupError } from '../../domain/backup';
import { PROTOCOL_IDS } from '../../domain/protocols';
import { saveBaselineTest } from '../../services/baseline';
import { saveCheckIn } from '../../services/checkIns';
import { HISTORY_FILTERS, loadHistoryPage } from '../../services/history';
import * as progress from '../../services/progress';
import { loadSessionResult } from '../../services/sessionReview';
import { loadTrainingData } from '../../services/trainingData';
import { applyMutations, backupMutations } from '../helpers/backupMutations';
import { exportBackupText, restoreFile } from '../helpers/backups';
import { dumpDatabase } from '../helpers/databaseDump';
import { randomAction, runRandomAction } from '../helpers/randomActions';
import { createTestContext, readRecords } from '../helpers/testContext';

const SEED = 20;

async function runScreenQueries(context) {
  await loadTrainingData(context);
  for (const filter of HISTORY_FILTERS) await loadHistoryPage(context, { filter });
  const overview = await progress.loadProgressOverview(context, { rangeId: 'allTime' });
  await progress.loadReadinessTrend(context, overview);
  await progress.loadCalendarMonth(context, { monthStart: '2026-12-01' });
  for (const protocolId of PROTOCOL_IDS) {
    await progress.loadProtocolTrend(context, { rangeId: 'allTime', protocolId });
  }
  for (const { id: sessionId } of (await readRecords(context)).Session) {
    await loadSessionResult(context, { sessionId });
  }
}

async function runLaterWrites(context) {
  await saveCheckIn(context, { date: '2027-01-10', soreness: 1, sleep: 5, energy: 5 });
  await runSession(context, { protocolId: 'capacity', rpe: 6 });
  await runSession(context, { protocolId: 'power', rpe: 10 });
  await logSampleTweak(context);
  await saveBaselineTest(context, SAMPLE_BASELINE);
}

test('a random history is identical after a backup and a restore over other data', async () => {
  const actions = fc.array(randomAction, { maxLength: 120, size: 'max' });
  const notes = fc.array(fc.string({ unit: 'grapheme', maxLength: 40 }), { maxLength: 2 });

  const property = fc.asyncProperty(actions, notes, async (historyActions, historyNotes) => {
    const target = await createTestContext({ scenario: 'one-month' });
    const source = await createTestContext();
    for (const action of historyActions) {
      await runRandomAction(source, action, await loadTrainingData(source));
    }
    for (const note of historyNotes) await logSampleTweak(source, { note });

    await restoreFile(target, await exportBackupText(source));

    expect(await dumpDatabase(target)).toEqual(await dumpDatabase(source));
  });

  await fc.assert(property, { seed: SEED, numRuns: 30 });
});

test('a mutated backup is refused with nothing changed, or restores to usable data', async () => {
  const context = await createTestContext({ scenario: 'done-today' });
  let storedRows = await dumpDatabase(context);
  const outcomeCounts = { fulfilled: 0, rejected: 0 };

  const property = fc.asyncProperty(backupMutations, async (mutations) => {
    const [outcome] = await Promise.allSettled([restoreFile(context, applyMutations(mutations))]);

    outcomeCounts[outcome.status] += 1;
    if (outcome.status === 'rejected') {
      expect(outcome.reason).toBeInstanceOf(BackupError);
      expect(await dumpDatabase(context)).toEqual(storedRows);
      return;
    }
    try {
      await runScreenQueries(context);
      await runLaterWrites(context);
    } finally {
      storedRows = await dumpDatabase(context);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 600, unbiased: true });
  // Both outcomes must be common for the property to prove anything.
  expect(Math.min(...Object.values(outcomeCounts))).toBeGreaterThan(100);
});
