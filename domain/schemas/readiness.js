import * as v from 'valibot';
import * as limits from '../limits';
import { calculateReadiness } from '../readiness';
import { TWEAK_STATUSES } from '../tweaks';
import { defineFieldCheck, defineInteger, id, localDate, note } from './fields';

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
