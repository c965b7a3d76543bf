// The conditions and expressions here match the indexes Session_load and Session_volume exactly, so
// that each best is one index lookup. Of equal sessions, the earliest holds the best.

import { EDGE_SIZES_MM } from '../domain/limits';
import { selectRecord, selectRecords } from './records';
import { SESSION_TABLE } from './sessions';

const HAS_EVERY_HANG = "status = 'completed' AND missedHangs = 0";
const EDGE_MM = "json_extract(paramsSnapshot, '$.edgeMm')";
// The SQL form of `calculateVolumeSec`.
const VOLUME_SEC = `(completedSets * json_extract(paramsSnapshot, '$.reps') - missedHangs)
  * json_extract(paramsSnapshot, '$.hangSec')`;

/** Returns the heaviest session without a missed hang whose id is below `beforeId`, or null. */
export function selectHeaviestSession(connection, { protocolId, edgeMm, beforeId }) {
  // Without INDEXED BY, the bound on `id` makes the planner sort all of the protocol's sessions.
  const clause = `INDEXED BY Session_load
    WHERE ${HAS_EVERY_HANG} AND protocolId = ? AND ${EDGE_MM} = ? AND id < ?
    ORDER BY actualLoadKg DESC, id`;
  return selectRecord(connection, SESSION_TABLE, clause, [protocolId, edgeMm, beforeId]);
}

/** Returns the heaviest session without a missed hang of each protocol on each edge. */
export function selectHeaviestSessions(connection) {
  const clause = `WHERE id IN (
    SELECT (
      SELECT id FROM Session
      WHERE ${HAS_EVERY_HANG} AND protocolId = ProtocolState.protocolId AND ${EDGE_MM} = edge.value
      ORDER BY actualLoadKg DESC, id LIMIT 1
    ) FROM ProtocolState, json_each(?) AS edge)`;
  return selectRecords(connection, SESSION_TABLE, clause, [JSON.stringify(EDGE_SIZES_MM)]);
}

/** Returns the completed session with the most time on the edge, or null. */
export function selectHighestVolumeSession(connection, { beforeId = null } = {}) {
  const clause = `WHERE status = 'completed' AND (? IS NULL OR id < ?)
    ORDER BY ${VOLUME_SEC} DESC, id`;
  return selectRecord(connection, SESSION_TABLE, clause, [beforeId, beforeId]);
}

export function selectFirstCompletedSession(connection, protocolId) {
  const clause = "WHERE protocolId = ? AND status = 'completed' ORDER BY id";
  return selectRecord(connection, SESSION_TABLE, clause, [protocolId]);
}
