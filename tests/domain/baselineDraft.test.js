import { SAMPLE_PROFILE } from '../../dev/scenarios/actions';
import {
  calculateRemainingRestSec,
  createDraft,
  getPreviousStep,
  getTestResult,
  recordAttempt,
  reopenLastAttempt,
  restartAttempts,
} from '../../domain/baselineDraft';

const HELD = { addedKg: 14, isHeld: true };
const FAILED = { addedKg: 0, isHeld: false };

function createFirstDraft(fields) {
  return { ...createDraft(null), addedKg: 0, ...fields };
}

test.each([
  [3, false, 'attemptSetup'],
  [4, true, 'repeaterSetup'],
  [4, false, 'noResult'],
])('after %i failed attempts, one with isHeld %s leads to %s', (count, isHeld, expectedStep) => {
  const draft = createFirstDraft({ attempts: Array(count).fill(FAILED) });

  expect(recordAttempt(draft, { isHeld, profile: SAMPLE_PROFILE }).step).toBe(expectedStep);
});

test('reopening the last attempt returns to its result with its load', () => {
  const draft = reopenLastAttempt(createFirstDraft({ attempts: [FAILED, HELD] }));

  expect(draft).toMatchObject({ step: 'attemptResult', attempts: [FAILED], addedKg: 14 });
});

test('restarting clears the attempts and suggests more assistance', () => {
  const draft = createFirstDraft({ attempts: Array(5).fill(FAILED) });

  expect(restartAttempts(draft, SAMPLE_PROFILE)).toMatchObject({ attempts: [], addedKg: -10.5 });
});

test.each([
  [null, { step: 'safety' }],
  ['equipment', { step: 'warmUpSetup' }],
  ['profile', { step: 'warmUpSetup', previousBaseline: {} }],
  ['warmUpSetup', { step: 'attemptSetup' }],
  [null, { step: 'attemptSetup', lastHangEndMs: 0 }],
  [null, { step: 'attemptResult' }],
  ['attemptSetup', { step: 'repeaterSetup', attempts: [HELD] }],
  [null, { step: 'repeaterSetup', attempts: Array(5).fill(HELD) }],
  ['repeaterResult', { step: 'repeaterSetup', repeaterReps: 0 }],
  ['repeaterResult', { step: 'plan' }],
])('the previous step is %s for %j', (expectedStep, fields) => {
  expect(getPreviousStep(createFirstDraft(fields))).toBe(expectedStep);
});

test.each([
  ['before the first hang', null, 0],
  ['40 s after a hang', 960_000, 140],
  ['long after a hang', 0, 0],
  ['after the clock was set back', 2_000_000, 180],
])('calculates what remains of a 180 s rest %s', (_, lastHangEndMs, expectedSec) => {
  const rest = { restSec: 180, timestampMs: 1_000_000 };

  expect(calculateRemainingRestSec(createFirstDraft({ lastHangEndMs }), rest)).toBe(expectedSec);
});

test('the result is the best held load on the test edge', () => {
  const draft = createFirstDraft({ attempts: [HELD, FAILED], repeaterReps: 9 });

  expect(getTestResult(draft, SAMPLE_PROFILE)).toEqual({
    bodyWeightKg: 70,
    edgeMm: 20,
    maxAddedKg: 14,
    maxPctBW: 120,
    repeaterReps: 9,
  });
});

test('the result keeps a total of 15 kg when body weight was lowered after the attempts', () => {
  const draft = createFirstDraft({ attempts: [{ addedKg: -50, isHeld: true }] });

  expect(getTestResult(draft, { ...SAMPLE_PROFILE, bodyWeightKg: 60 }).maxAddedKg).toBe(-45);
});
