// Every rule returns an update, `{ protocolState, change, cause }`: the new state, the change as
// `{ variable, from, to, reason }`, and the cause that the screens explain to the climber.

import { clampToRange, isInRange, VARIABLE_LIMITS } from './limits';
import { calculateLoadStep, roundLoad, scaleLoad } from './loads';
import {
  compareProtocolStates,
  getVariableValue,
  listAdjustableVariables,
  PROTOCOLS,
  setVariableValue,
} from './protocols';
import { isAbandonedEarly, isLighterThanSetup } from './sessions';

export const RPE_MARGIN = 2;
export const TWEAK_REDUCTION_PERCENT = 10;
const FIXED_VARIABLE_STEPS = { reps: 1, sets: 1, hangSec: 2 };

export const REASONS_BY_CAUSE = {
  belowTarget: 'advance',
  onTarget: 'hold',
  atMaximum: 'hold',
  missedHangs: 'hold',
  lighterLoad: 'hold',
  unrated: 'hold',
  aboveTarget: 'regress',
  abandonedEarly: 'regress',
  newTweak: 'tweak',
  adjustment: 'manual',
  revert: 'manual',
  actualLoad: 'manual',
  retest: 'retest',
  layoff: 'suggestion',
  tweakRecovery: 'suggestion',
  stallDeload: 'suggestion',
  stallAdvance: 'suggestion',
};

/** Sets one variable and resets `stallCount`. */
export function changeVariable(protocolState, { variable, value, cause }) {
  const from = getVariableValue(protocolState, variable);
  return {
    protocolState: { ...setVariableValue(protocolState, variable, value), stallCount: 0 },
    change: { variable, from, to: value, reason: REASONS_BY_CAUSE[cause] },
    cause,
  };
}

/** Keeps the parameters. It increments `stallCount` unless `cause` is 'unrated'. */
export function holdProtocol(protocolState, cause) {
  const variable = protocolState.nextVariable;
  const value = getVariableValue(protocolState, variable);
  const stallCount = protocolState.stallCount + (cause === 'unrated' ? 0 : 1);
  return {
    protocolState: { ...protocolState, stallCount },
    change: { variable, from: value, to: value, reason: 'hold' },
    cause,
  };
}

function stepVariable(protocolState, { variable, direction, bodyWeightKg, cause }) {
  const step =
    variable === 'load' ? calculateLoadStep(bodyWeightKg) : FIXED_VARIABLE_STEPS[variable];
  const steppedValue = getVariableValue(protocolState, variable) + direction * step;
  const value = clampToRange(steppedValue, VARIABLE_LIMITS[variable]);
  return changeVariable(protocolState, { variable, value, cause });
}

/** Returns the first variable from `nextVariable` on that is below its cap, or null. */
function findAdvanceableVariable(protocolState) {
  const { rotation } = PROTOCOLS[protocolState.protocolId];
  const startIndex = rotation.indexOf(protocolState.nextVariable);
  const candidates = [...rotation.slice(startIndex), ...rotation.slice(0, startIndex)];
  const isBelowCap = (variable) =>
    getVariableValue(protocolState, variable) < VARIABLE_LIMITS[variable].max;
  return candidates.find(isBelowCap) ?? null;
}

/** Advances one variable and rotates `nextVariable`. Returns null when all are at their caps. */
export function advanceProtocol(protocolState, { bodyWeightKg, cause }) {
  const variable = findAdvanceableVariable(protocolState);
  if (variable === null) return null;
  const { rotation } = PROTOCOLS[protocolState.protocolId];
  const nextVariable = rotation[(rotation.indexOf(variable) + 1) % rotation.length];
  const rotatedState = { ...protocolState, nextVariable };
  return stepVariable(rotatedState, { variable, direction: 1, bodyWeightKg, cause });
}

function regressProtocol(protocolState, { lastChangedVariable, bodyWeightKg, cause }) {
  const candidate = lastChangedVariable ?? PROTOCOLS[protocolState.protocolId].rotation[0];
  const isAtFloor = getVariableValue(protocolState, candidate) <= VARIABLE_LIMITS[candidate].min;
  const variable = isAtFloor ? 'load' : candidate;
  return stepVariable(protocolState, { variable, direction: -1, bodyWeightKg, cause });
}

function findRegressCause(protocolState, session) {
  if (isAbandonedEarly(session, protocolState)) return 'abandonedEarly';
  const isAboveTarget = session.rpe !== null && session.rpe >= protocolState.targetRpe + RPE_MARGIN;
  return isAboveTarget ? 'aboveTarget' : null;
}

function findHoldCause(protocolState, session) {
  if (session.rpe > protocolState.targetRpe - RPE_MARGIN) return 'onTarget';
  if (session.missedHangs > 0) return 'missedHangs';
  return isLighterThanSetup(session) ? 'lighterLoad' : null;
}

/**
 * Applies an ended session to the state it ran with. `change` and `cause` are null when the
 * session changes nothing: it has no RPE yet, or it was abandoned late without a high RPE.
 */
export function calculateProgression({ protocolState, session, lastChangedVariable }) {
  const { bodyWeightKg, status, rpe = null } = session;

  const regressCause = findRegressCause(protocolState, session);
  if (regressCause !== null) {
    return regressProtocol(protocolState, {
      lastChangedVariable,
      bodyWeightKg,
      cause: regressCause,
    });
  }
  if (status !== 'completed' || rpe === null) {
    return { protocolState, change: null, cause: null };
  }

  const holdCause = findHoldCause(protocolState, session);
  if (holdCause !== null) return holdProtocol(protocolState, holdCause);
  return (
    advanceProtocol(protocolState, { bodyWeightKg, cause: 'belowTarget' }) ??
    holdProtocol(protocolState, 'atMaximum')
  );
}

export function reduceLoad(protocolState, { percent, cause }) {
  const value = scaleLoad(protocolState.loadKg, 100 - percent);
  return changeVariable(protocolState, { variable: 'load', value, cause });
}

export function reduceLoadForTweak(protocolState) {
  return reduceLoad(protocolState, { percent: TWEAK_REDUCTION_PERCENT, cause: 'newTweak' });
}

/** Sets a value that the climber chose. Throws a RangeError outside the protocol's limits. */
export function adjustVariable(protocolState, { variable, value, cause }) {
  const { protocolId } = protocolState;
  if (!listAdjustableVariables(protocolId).includes(variable)) {
    throw new RangeError(`variable ${variable} is not adjustable for protocolId ${protocolId}`);
  }
  const limits = VARIABLE_LIMITS[variable];
  const roundedValue = variable === 'load' ? roundLoad(value) : Math.round(value);
  if (!isInRange(roundedValue, limits)) {
    throw new RangeError(
      `${variable} must be from ${limits.min} to ${limits.max}, received ${value}`,
    );
  }
  return changeVariable(protocolState, { variable, value: roundedValue, cause });
}

/**
 * Returns one update for each variable that a retest resets. The load is always included, because
 * its row marks the retest in the protocol's list of changes.
 */
export function listRetestUpdates(protocolState, retestedState) {
  return compareProtocolStates(protocolState, retestedState)
    .filter(({ variable, from, to }) => variable === 'load' || from !== to)
    .map((difference) => ({
      protocolState: retestedState,
      change: { ...difference, reason: 'retest' },
      cause: 'retest',
    }));
}
