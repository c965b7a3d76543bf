// The shape of every stored record. Each write and each restored backup passes these schemas, so
// whatever the app stores can be restored.

import * as v from 'valibot';
import { DAYS_PER_WEEK, isLocalDate } from './dates';
import * as limits from './limits';
import { REASONS_BY_CAUSE } from './progression';
import { listAdjustableVariables, PROTOCOL_IDS, PROTOCOLS, VARIABLES } from './protocols';
import { calculateReadiness } from './readiness';
import { countAttemptedHangs, SESSION_STATUSES } from './sessions';
import { TWEAK_STATUSES } from './tweaks';

const SUPPORTED_DATES = { min: '1970-01-01', max: '2199-12-31' };
const REST_SEC = { min: 0, max: 600 };
const COUNTER = { min: 0, max: 2 ** 31 - 1 };

const defineNumber = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const defineInteger = (range) => v.pipe(defineNumber(range), v.integer());
const defineFieldCheck = (field, predicate, message) =>
  v.forward(v.check(predicate, message), [field]);

const id = defineInteger({ ...COUNTER, min: 1 });
const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => Date.parse(text) >= 0, 'must be an ISO timestamp from 1970 on'),
  // Timestamps are sorted as text, so all are stored in UTC.
  v.transform((text) => new Date(text).toISOString()),
);
const protocolId = v.picklist(PROTOCOL_IDS);
const edgeMm = v.picklist(limits.EDGE_SIZES_MM);
const bodyWeightKg = defineNumber(limits.BODY_WEIGHT_KG);
const localDate = v.pipe(
  v.string(),
  v.check(
    (text) => isLocalDate(text) && limits.isInRange(text, SUPPORTED_DATES),
    `must be a YYYY-MM-DD date from ${SUPPORTED_DATES.min} to ${SUPPORTED_DATES.max}`,
  ),
);
// SQLite truncates bound text at a NUL character.
const note = v.pipe(v.string(), v.maxLength(limits.MAX_NOTE_LENGTH), v.excludes('\0'));

export const profileSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  bodyWeightKg,
  units: v.picklist(limits.UNITS),
  edgesMm: v.pipe(
    v.array(edgeMm),
    v.minLength(1),
    v.check((edges) => new Set(edges).size === edges.length, 'must not contain duplicates'),
  ),
  yearsClimbing: defineNumber(limits.YEARS_CLIMBING),
  maxGrade: v.picklist(limits.BOULDER_GRADES),
  assistMethod: v.picklist(limits.ASSIST_METHODS),
  weightStepKg: v.nullable(defineNumber(limits.WEIGHT_STEP_KG)),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  isRestReminderEnabled: v.boolean(),
  wasNotificationDenied: v.boolean(),
  isSoundEnabled: v.boolean(),
  createdAt: timestamp,
});

export const baselineTestSchema = v.pipe(
  v.object({
    id,
    date: timestamp,
    localDate,
    bodyWeightKg,
    edgeMm,
    maxAddedKg: defineNumber({ min: -limits.BODY_WEIGHT_KG.max, max: limits.MAX_ADDED_KG }),
    maxPctBW: defineNumber({ min: 1, max: 600 }),
    repeaterReps: defineInteger(limits.REPEATER_REPS),
  }),
  defineFieldCheck(
    'maxAddedKg',
    (test) => Math.round(test.bodyWeightKg + test.maxAddedKg) >= limits.MIN_BASELINE_TOTAL_KG,
    `plus bodyWeightKg must be at least ${limits.MIN_BASELINE_TOTAL_KG}`,
  ),
);

export const planSchema = v.object({
  id,
  baselineId: v.nullable(id),
  createdAt: timestamp,
  startsOn: localDate,
  weeklySchedule: v.pipe(
    v.array(v.nullable(protocolId)),
    v.length(DAYS_PER_WEEK),
    v.someItem((entry) => entry !== null, 'must contain at least one protocolId'),
  ),
  active: v.boolean(),
});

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

export const sessionMoveSchema = v.object({ fromDate: localDate, toDate: localDate, protocolId });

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

export const checkInSchema = v.pipe(
  v.object({
    id,
    date: localDate,
    soreness: defineInteger(limits.CHECK_IN_RATING),
    sleep: defineInteger(limits.CHECK_IN_RATING),
    energy: defineInteger(limits.CHECK_IN_RATING),
    readiness: defineInteger(limits.READINESS),
  }),
  defineFieldCheck(
    'readiness',
    (checkIn) => checkIn.readiness === calculateReadiness(checkIn),
    'must match soreness, sleep and energy',
  ),
);

const defineLogCheck = (field) =>
  defineFieldCheck(
    field,
    ({ [field]: log, startedOn }) =>
      log[0]?.date === startedOn && log.slice(1).every(({ date }, index) => date > log[index].date),
    'must begin on startedOn and have ascending dates',
  );

export const tweakSchema = v.pipe(
  v.object({
    id,
    hand: v.picklist(limits.HANDS),
    finger: v.picklist(limits.FINGERS),
    location: v.picklist(limits.TWEAK_LOCATIONS),
    startedOn: localDate,
    status: v.picklist(TWEAK_STATUSES),
    resolvedOn: v.nullable(localDate),
    painLog: v.array(v.object({ date: localDate, pain: defineInteger(limits.PAIN) })),
    hasWarningSigns: v.boolean(),
    warningSignLog: v.array(v.object({ date: localDate, hasWarningSigns: v.boolean() })),
    note,
  }),
  defineLogCheck('painLog'),
  defineLogCheck('warningSignLog'),
  defineFieldCheck(
    'resolvedOn',
    ({ status, startedOn, resolvedOn }) =>
      status === 'active' ? resolvedOn === null : resolvedOn !== null && resolvedOn >= startedOn,
    'must be null while active, and on or after startedOn when resolved',
  ),
);

export const answeredSuggestionSchema = v.object({
  causeKey: v.pipe(v.string(), v.regex(/^[\w:.+ -]{1,200}$/)),
});

/** Returns the record without unknown fields. Throws a RangeError that names the invalid field. */
export function parseRecord(schema, record) {
  const { success, output, issues } = v.safeParse(schema, record, { abortEarly: true });
  if (success) return output;
  throw new RangeError(`${v.getDotPath(issues[0])}: ${issues[0].message}`);
}
