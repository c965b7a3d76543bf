import * as v from 'valibot';
import * as limits from '../limits';
import { REASONS_BY_CAUSE } from '../progression';
import { listAdjustableVariables, PROTOCOLS, VARIABLES } from '../protocols';
import { countAttemptedHangs, SESSION_STATUSES } from '../sessions';
import {
  bodyWeightKg,
  COUNTER,
  defineFieldCheck,
  defineInteger,
  defineNumber,
  edgeMm,
  id,
  localDate,
  note,
  protocolId,
  timestamp,
} from './fields';

const REST_SEC = { min: 0, max: 600 };

export const protocolStateSchema = v.pipe(
  v.object({
    protocolId,
    edgeMm,
    loadKg: defineNumber(limits.VARIABLE_LIMITS.load),
    hangSec: defineInteger(limits.VARIABLE_LIMITS.hangSec),
    restSec: defineInteger(REST_SEC),
    reps: defineInteger({ ...limits.VARIABLE_LIMITS.reps, min: 1 }),
    sets: defineInteger(limits.VARIABLE_LIMITS.sets),
    setRestSec: defineInteger(REST_SEC),
    targetRpe: defineInteger(limits.RPE),
    nextVariable: v.picklist(VARIABLES),
    stallCount: defineInteger(COUNTER),
  }),
  defineFieldCheck(
    'nextVariable',
    (state) => PROTOCOLS[state.protocolId].rotation.includes(state.nextVariable),
    'must be in the rotation of protocolId',
  ),
  defineFieldCheck(
    'reps',
    (state) =>
      PROTOCOLS[state.protocolId].rotation.includes('reps')
        ? state.reps >= limits.VARIABLE_LIMITS.reps.min
        : state.reps === PROTOCOLS[state.protocolId].parameters.reps,
    'must be within the limits of protocolId',
  ),
);

export const sessionSchema = v.pipe(
  v.object({
    id,
    date: timestamp,
    localDate,
    plannedDate: v.nullable(localDate),
    protocolId,
    paramsSnapshot: protocolStateSchema,
    bodyWeightKg,
    setupLoadKg: defineNumber(limits.ACTUAL_LOAD_KG),
    actualLoadKg: defineNumber(limits.ACTUAL_LOAD_KG),
    completedSets: defineInteger(COUNTER),
    missedHangs: defineInteger(COUNTER),
    rpe: v.nullable(defineInteger(limits.RPE)),
    status: v.picklist(SESSION_STATUSES),
    overrideReadiness: v.boolean(),
    hasInterruptionNotice: v.boolean(),
    note,
  }),
  defineFieldCheck(
    'paramsSnapshot',
    (session) => session.paramsSnapshot.protocolId === session.protocolId,
    'must have the protocolId of its session',
  ),
  defineFieldCheck(
    'completedSets',
    (session) => session.completedSets <= session.paramsSnapshot.sets,
    'must not exceed paramsSnapshot.sets',
  ),
  defineFieldCheck(
    'missedHangs',
    (session) => session.missedHangs <= countAttemptedHangs(session),
    'must not exceed the hangs of completedSets',
  ),
);

const defineChangeValueCheck = (field) =>
  defineFieldCheck(
    field,
    (change) => limits.isInRange(change[field], limits.VARIABLE_LIMITS[change.variable]),
    'must be within the limits of variable',
  );

export const progressionChangeSchema = v.pipe(
  v.object({
    id,
    sessionId: v.nullable(id),
    tweakId: v.nullable(id),
    protocolId,
    date: timestamp,
    localDate,
    variable: v.picklist(VARIABLES),
    from: v.number(),
    to: v.number(),
    reason: v.string(),
    cause: v.picklist(Object.keys(REASONS_BY_CAUSE)),
  }),
  defineFieldCheck(
    'variable',
    (change) => listAdjustableVariables(change.protocolId).includes(change.variable),
    'must be a variable of protocolId',
  ),
  defineChangeValueCheck('from'),
  defineChangeValueCheck('to'),
  defineFieldCheck(
    'reason',
    (change) => change.reason === REASONS_BY_CAUSE[change.cause],
    'must match cause',
  ),
);

export const answeredSuggestionSchema = v.object({
  causeKey: v.pipe(v.string(), v.regex(/^[\w:.+ -]{1,200}$/)),
});
