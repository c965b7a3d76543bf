// A chart of all time has thousands of points, so each series crosses the native boundary as one
// JSON row with only the fields that Progress shows.

async function selectJson(connection, sql, parameters) {
  const { json } = await connection.getFirstAsync(sql, parameters);
  return JSON.parse(json);
}

/** Returns the `{ startDate, endDate }` of the first and last test, session or check-in. */
export function selectRecordedDateRange(connection) {
  return connection.getFirstAsync(
    `SELECT min(date) AS startDate, max(date) AS endDate FROM (
       SELECT min(date) AS date FROM CheckIn UNION ALL SELECT max(date) FROM CheckIn
       UNION ALL SELECT min(localDate) FROM Session UNION ALL SELECT max(localDate) FROM Session
       UNION ALL SELECT localDate FROM BaselineTest)`,
  );
}

/** Returns the protocol of the latest ended session, or null before the first. */
export async function selectLatestProtocolId(connection) {
  const row = await connection.getFirstAsync(
    "SELECT protocolId FROM Session WHERE status <> 'in_progress' ORDER BY id DESC LIMIT 1",
  );
  return row?.protocolId ?? null;
}

/** Returns a protocol's ended sessions, oldest first, each with its day's `readiness` or null. */
export function selectSessionSeries(connection, protocolId, { startDate, endDate }) {
  // Without INDEXED BY, the planner reads all of the protocol's sessions for any range.
  return selectJson(
    connection,
    `SELECT json_group_array(json_object(
       'id', Session.id, 'localDate', localDate, 'status', status, 'rpe', rpe,
       'actualLoadKg', actualLoadKg, 'bodyWeightKg', bodyWeightKg, 'completedSets', completedSets,
       'missedHangs', missedHangs, 'paramsSnapshot', json(paramsSnapshot), 'readiness', readiness
     ) ORDER BY localDate, Session.id) AS json
     FROM Session INDEXED BY Session_localDate LEFT JOIN CheckIn ON CheckIn.date = localDate
     WHERE localDate BETWEEN ? AND ? AND protocolId = ? AND status <> 'in_progress'`,
    [startDate, endDate, protocolId],
  );
}

/** Returns the check-ins of a date range, oldest first. */
export function selectCheckInSeries(connection, { startDate, endDate }) {
  return selectJson(
    connection,
    `SELECT json_group_array(json_object(
       'id', id, 'date', date, 'soreness', soreness, 'sleep', sleep, 'energy', energy,
       'readiness', readiness
     ) ORDER BY date) AS json
     FROM CheckIn WHERE date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
}
