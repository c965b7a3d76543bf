import { sessionSchema } from '../domain/schemas/training';
import {
  defineTable,
  deleteRecord,
  insertRecord,
  selectRecord,
  selectRecords,
  selectValues,
  upsertRecord,
} from './records';

export const SESSION_TABLE = defineTable({
  name: 'Session',
  schema: sessionSchema,
  jsonColumns: ['paramsSnapshot'],
  booleanColumns: ['overrideReadiness', 'hasInterruptionNotice'],
});

export function selectSession(connection, sessionId) {
  return selectRecord(connection, SESSION_TABLE, 'WHERE id = ?', [sessionId]);
}

export function selectLatestSession(connection) {
  return selectRecord(connection, SESSION_TABLE, 'ORDER BY id DESC');
}

export function selectSessionInProgress(connection) {
  return selectRecord(connection, SESSION_TABLE, "WHERE status = 'in_progress'");
}

/** Returns the latest `limit` sessions, newest first. */
export function selectRecentSessions(connection, limit) {
  return selectRecords(connection, SESSION_TABLE, 'ORDER BY id DESC LIMIT ?', [limit]);
}

/** Returns the latest `limit` sessions of one protocol, newest first. */
export function selectProtocolSessions(connection, { protocolId, limit }) {
  const clause = 'WHERE protocolId = ? ORDER BY id DESC LIMIT ?';
  return selectRecords(connection, SESSION_TABLE, clause, [protocolId, limit]);
}

/** Returns the sessions from `startDate` on, oldest first. */
export function selectSessionsFrom(connection, startDate) {
  const clause = 'WHERE localDate >= ? ORDER BY localDate, id';
  return selectRecords(connection, SESSION_TABLE, clause, [startDate]);
}

export function selectCompletedSessionDates(connection, { startDate, endDate }) {
  return selectValues(
    connection,
    `SELECT localDate AS value FROM Session
     WHERE localDate BETWEEN ? AND ? AND status = 'completed'`,
    [startDate, endDate],
  );
}

export function insertSession(connection, fields) {
  return insertRecord(connection, SESSION_TABLE, fields);
}

export function updateSession(connection, session) {
  return upsertRecord(connection, SESSION_TABLE, session);
}

export function deleteSession(connection, sessionId) {
  return deleteRecord(connection, SESSION_TABLE, sessionId);
}
