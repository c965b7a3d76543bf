import { tweakSchema } from '../domain/schemas/readiness';
import {
  defineTable,
  deleteRecord,
  insertRecord,
  selectRecord,
  selectRecords,
  upsertRecord,
} from './records';

export const TWEAK_TABLE = defineTable({
  name: 'Tweak',
  schema: tweakSchema,
  jsonColumns: ['painLog', 'warningSignLog'],
  booleanColumns: ['hasWarningSigns'],
});

export function selectTweak(connection, tweakId) {
  return selectRecord(connection, TWEAK_TABLE, 'WHERE id = ?', [tweakId]);
}

export function selectActiveTweaks(connection) {
  return selectRecords(connection, TWEAK_TABLE, 'WHERE resolvedOn IS NULL ORDER BY id');
}

/** Returns the tweaks that were active on any date of the range. */
export function selectTweaksBetween(connection, { startDate, endDate }) {
  const clause = 'WHERE (resolvedOn IS NULL OR resolvedOn >= ?) AND startedOn <= ?';
  return selectRecords(connection, TWEAK_TABLE, clause, [startDate, endDate]);
}

export function insertTweak(connection, fields) {
  return insertRecord(connection, TWEAK_TABLE, fields);
}

export function updateTweak(connection, tweak) {
  return upsertRecord(connection, TWEAK_TABLE, tweak);
}

export function deleteTweak(connection, tweakId) {
  return deleteRecord(connection, TWEAK_TABLE, tweakId);
}
