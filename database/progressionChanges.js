import { progressionChangeSchema } from '../domain/schemas/training';
import { defineTable, deleteRecord, insertRecord, selectRecord, selectRecords } from './records';

export const CHANGE_TABLE = defineTable({
  name: 'ProgressionChange',
  schema: progressionChangeSchema,
});

export function selectSessionChange(connection, sessionId) {
  return selectRecord(connection, CHANGE_TABLE, 'WHERE sessionId = ?', [sessionId]);
}

export function selectTweakChanges(connection, tweakId) {
  return selectRecords(connection, CHANGE_TABLE, 'WHERE tweakId = ? ORDER BY id', [tweakId]);
}

/** Returns the latest `limit` changes of one protocol, newest first. */
export function selectProtocolChanges(connection, { protocolId, limit }) {
  const clause = 'WHERE protocolId = ? ORDER BY id DESC LIMIT ?';
  return selectRecords(connection, CHANGE_TABLE, clause, [protocolId, limit]);
}

export function selectLatestChange(connection, protocolId) {
  const clause = 'WHERE protocolId = ? ORDER BY id DESC';
  return selectRecord(connection, CHANGE_TABLE, clause, [protocolId]);
}

/** Returns the protocol's latest change that is not a hold. */
export function selectLatestEffectiveChange(connection, protocolId) {
  const clause = "WHERE protocolId = ? AND reason <> 'hold' ORDER BY id DESC";
  return selectRecord(connection, CHANGE_TABLE, clause, [protocolId]);
}

export function selectLatestLayoffChange(connection, protocolId) {
  const clause =
    "WHERE reason = 'suggestion' AND protocolId = ? AND cause = 'layoff' ORDER BY id DESC";
  return selectRecord(connection, CHANGE_TABLE, clause, [protocolId]);
}

/** Returns the latest change that took the protocol's load above `loadKg`. */
export function selectLoadCrossingChange(connection, { protocolId, loadKg }) {
  const clause = `WHERE protocolId = ? AND variable = 'load' AND "from" <= ? AND "to" > ?
    ORDER BY id DESC`;
  return selectRecord(connection, CHANGE_TABLE, clause, [protocolId, loadKg, loadKg]);
}

/** Returns the highest load before a now-resolved tweak since the last retest, or null. */
export async function selectPreTweakLoad(connection, protocolId) {
  const { loadKg } = await connection.getFirstAsync(
    `SELECT max("from") AS loadKg FROM ProgressionChange JOIN Tweak ON Tweak.id = tweakId
     WHERE reason = 'tweak' AND protocolId = ? AND Tweak.status = 'resolved'
       AND ProgressionChange.id > coalesce(
         (SELECT max(id) FROM ProgressionChange WHERE reason = 'retest' AND protocolId = ?), 0)`,
    [protocolId, protocolId],
  );
  return loadKg;
}

export function insertChange(connection, fields) {
  return insertRecord(connection, CHANGE_TABLE, fields);
}

export function deleteChange(connection, changeId) {
  return deleteRecord(connection, CHANGE_TABLE, changeId);
}
