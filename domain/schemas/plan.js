import * as v from 'valibot';
import { DAYS_PER_WEEK } from '../dates';
import * as limits from '../limits';
import {
  bodyWeightKg,
  defineFieldCheck,
  defineInteger,
  defineNumber,
  edgeMm,
  id,
  localDate,
  protocolId,
  timestamp,
} from './fields';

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

export const sessionMoveSchema = v.object({ fromDate: localDate, toDate: localDate, protocolId });
