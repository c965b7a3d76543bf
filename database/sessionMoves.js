import { sessionMoveSchema } from '../domain/schemas/plan';
import { defineTable, selectRecords, upsertRecord } from './records';

export const SESSION_MOVE_TABLE = defineTable({
  name: 'SessionMove',
  schema: sessionMoveSchema,
  primaryKey: 'fromDate',
});

/** Returns the moves that affect any date from `startDate` on. */
export function selectSessionMovesFrom(connection, startDate) {
  const clause = 'WHERE fromDate >= ? OR toDate >= ?';
  return selectRecords(connection, SESSION_MOVE_TABLE, clause, [startDate, startDate]);
}

export function upsertSessionMove(connection, move) {
  return upsertRecord(connection, SESSION_MOVE_TABLE, move);
}

/** Deletes the moves that affect only dates after `localDate`. */
export async function deleteSessionMovesAfter(connection, localDate) {
  const sql = 'DELETE FROM SessionMove WHERE fromDate > ? AND toDate > ?';
  await connection.runAsync(sql, [localDate, localDate]);
}
