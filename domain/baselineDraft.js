// The state of an unfinished baseline test, and its transitions. The steps run in this order:
//
//   safety → equipment (first test) or profile (retest) → warmUpSetup → warmUpTimer
//   → attemptSetup → attemptTimer → attemptResult, up to five times, or noResult if none is held
//   → repeaterSetup → repeaterTimer → repeaterResult → plan

import {
  calculateHangPercent,
  clampAddedLoad,
  findBestAddedLoad,
  MAX_ATTEMPT_COUNT,
  selectTestEdge,
  suggestNextAttempt,
} from './baselineTest';
import { clampToRange } from './limits';
import { DEFAULT_WEEKLY_SCHEDULE } from './schedule';
import { MS_PER_SECOND } from './units';

const QUESTION_STEPS = ['safety', 'equipment', 'profile'];
const TIMER_STEPS = ['warmUpTimer', 'attemptTimer', 'repeaterTimer'];
const FINAL_STEPS = ['noResult', 'plan'];

/**
 * `previousBaseline` is null for a first test. `addedKg` is the load of the current attempt. Rests
 * count from the timestamp `lastHangEndMs`, so they include the time spent entering a result.
 */
export function createDraft(previousBaseline) {
  return {
    previousBaseline,
    step: 'safety',
    profileChanges: {},
    attempts: [],
    addedKg: null,
    lastHangEndMs: null,
    repeaterReps: null,
    weeklySchedule: DEFAULT_WEEKLY_SCHEDULE,
  };
}

export function isRetest({ previousBaseline }) {
  return previousBaseline !== null;
}

export function isTimerStep({ step }) {
  return TIMER_STEPS.includes(step);
}

/** True from the warm-up to the last result, while the phone lies on the floor. */
export function isAtHangboard(draft) {
  return isTestUnderWay(draft) && !FINAL_STEPS.includes(draft.step);
}

export function isTestUnderWay({ step }) {
  return !QUESTION_STEPS.includes(step);
}

export function hasFinishedHang({ lastHangEndMs }) {
  return lastHangEndMs !== null;
}

export function getStepAfterSafety(draft) {
  return isRetest(draft) ? 'profile' : 'equipment';
}

function getStepBeforeRepeater({ attempts, repeaterReps }) {
  if (repeaterReps !== null) return 'repeaterResult';
  return attempts.length < MAX_ATTEMPT_COUNT ? 'attemptSetup' : null;
}

/** Returns the step that Back leads to, or null where going back would drop a result. */
export function getPreviousStep(draft) {
  const previousSteps = {
    equipment: 'safety',
    profile: 'safety',
    warmUpSetup: getStepAfterSafety(draft),
    attemptSetup: hasFinishedHang(draft) ? null : 'warmUpSetup',
    repeaterSetup: getStepBeforeRepeater(draft),
    plan: 'repeaterResult',
  };
  return previousSteps[draft.step] ?? null;
}

/** Opens the next attempt with its suggested load. */
export function prepareAttempt(draft, profile) {
  const { addedKg } = suggestNextAttempt(draft, profile);
  return { ...draft, step: 'attemptSetup', addedKg };
}

export function recordAttempt(draft, { isHeld, profile }) {
  const attempts = [...draft.attempts, { addedKg: draft.addedKg, isHeld }];
  if (attempts.length < MAX_ATTEMPT_COUNT) return prepareAttempt({ ...draft, attempts }, profile);
  const step = findBestAddedLoad(attempts) === null ? 'noResult' : 'repeaterSetup';
  return { ...draft, attempts, step };
}

export function reopenLastAttempt(draft) {
  const { addedKg } = draft.attempts.at(-1);
  return { ...draft, step: 'attemptResult', attempts: draft.attempts.slice(0, -1), addedKg };
}

/** Starts the attempts again after none was held, below the lightest load that was tried. */
export function restartAttempts(draft, profile) {
  return { ...prepareAttempt(draft, profile), attempts: [] };
}

/** Returns the whole seconds that remain at `timestampMs` of a rest of `restSec`. */
export function calculateRemainingRestSec(draft, { restSec, timestampMs }) {
  if (!hasFinishedHang(draft)) return 0;
  const elapsedSec = Math.floor((timestampMs - draft.lastHangEndMs) / MS_PER_SECOND);
  return clampToRange(restSec - elapsedSec, { min: 0, max: restSec });
}

/** Returns the fields of the BaselineTest of a finished draft. */
export function getTestResult({ attempts, repeaterReps }, { bodyWeightKg, edgesMm }) {
  // A body weight that was corrected after the attempts can put the best one out of range.
  const maxAddedKg = clampAddedLoad(findBestAddedLoad(attempts), bodyWeightKg);
  const maxPctBW = calculateHangPercent(maxAddedKg, bodyWeightKg);
  return { bodyWeightKg, edgeMm: selectTestEdge(edgesMm), maxAddedKg, maxPctBW, repeaterReps };
}
