import { REST_READINESS_THRESHOLD } from '../domain/readiness';
import { checkInSchema } from '../domain/schemas/readiness';
import {
  defineTable,
  deleteRecord,
  insertRecord,
  selectRecord,
  selectValues,
  upsertRecord,
} from './records';

export const CHECK_IN_TABLE = defineTable({ name: 'CheckIn', schema: checkInSchema });

export function selectCheckIn(connection, date) {
  return selectRecord(connection, CHECK_IN_TABLE, 'WHERE date = ?', [date]);
}

export function selectCheckInDates(connection, { startDate, endDate }) {
  const query = 'SELECT date AS value FROM CheckIn WHERE date BETWEEN ? AND ?';
  return selectValues(connection, query, [startDate, endDate]);
}

export function selectLowReadinessDates(connection, { startDate, endDate }) {
  const query = 'SELECT date AS value FROM CheckIn WHERE date BETWEEN ? AND ? AND readiness < ?';
  return selectValues(connection, query, [startDate, endDate, REST_READINESS_THRESHOLD]);
}

/** A second check-in on a date replaces the values of the first. */
export async function upsertCheckIn(connection, fields) {
  const existingCheckIn = await selectCheckIn(connection, fields.date);
  if (existingCheckIn === null) return insertRecord(connection, CHECK_IN_TABLE, fields);
  return upsertRecord(connection, CHECK_IN_TABLE, { ...fields, id: existingCheckIn.id });
}

export function deleteCheckIn(connection, checkInId) {
  return deleteRecord(connection, CHECK_IN_TABLE, checkInId);
}
