// The field schemas that the record schemas of this directory share. Each write and each restored
// backup passes the record schemas, so whatever the app stores can be restored.

import * as v from 'valibot';
import { isLocalDate } from '../dates';
import * as limits from '../limits';
import { PROTOCOL_IDS } from '../protocols';

const SUPPORTED_DATES = { min: '1970-01-01', max: '2199-12-31' };
const SUPPORTED_DATES_TEXT = `from ${SUPPORTED_DATES.min} to ${SUPPORTED_DATES.max}`;

export const COUNTER = { min: 0, max: 2 ** 31 - 1 };

function isSupportedDate(text) {
  return isLocalDate(text) && limits.isInRange(text, SUPPORTED_DATES);
}

export const defineNumber = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const defineInteger = (range) => v.pipe(defineNumber(range), v.integer());
export const defineFieldCheck = (field, predicate, message) =>
  v.forward(v.check(predicate, message), [field]);

export const id = defineInteger({ ...COUNTER, min: 1 });
export const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'must be an ISO timestamp'),
  // Timestamps are sorted as text, so all are stored in UTC.
  v.transform((text) => new Date(text).toISOString()),
  v.check((text) => isSupportedDate(text.slice(0, 10)), `must be ${SUPPORTED_DATES_TEXT}`),
);
export const protocolId = v.picklist(PROTOCOL_IDS);
export const edgeMm = v.picklist(limits.EDGE_SIZES_MM);
export const bodyWeightKg = defineNumber(limits.BODY_WEIGHT_KG);
export const localDate = v.pipe(
  v.string(),
  v.check(isSupportedDate, `must be a YYYY-MM-DD date ${SUPPORTED_DATES_TEXT}`),
);
// SQLite truncates bound text at a NUL character.
export const note = v.pipe(v.string(), v.maxLength(limits.MAX_NOTE_LENGTH), v.excludes('\0'));
