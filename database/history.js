import { BASELINE_TEST_TABLE } from './baselineTests';
import { CHECK_IN_TABLE } from './checkIns';
import { CHANGE_TABLE } from './progressionChanges';
import { selectRecords } from './records';
import { SESSION_TABLE } from './sessions';
import { TWEAK_TABLE } from './tweaks';

/** For each kind of history entry: its table, its indexed date column and the rows that it lists. */
const SOURCES = {
  session: { table: SESSION_TABLE, dateColumn: 'localDate', condition: "status <> 'in_progress'" },
  baseline: { table: BASELINE_TEST_TABLE, dateColumn: 'localDate', condition: 'TRUE' },
  tweak: { table: TWEAK_TABLE, dateColumn: 'startedOn', condition: 'TRUE' },
  checkIn: { table: CHECK_IN_TABLE, dateColumn: 'date', condition: 'TRUE' },
};

/** Skips the newest `offset` entries of `kinds` up to `endDate`. Returns the next date, or null. */
export async function selectEntryDateAtOffset(connection, { kinds, endDate, offset }) {
  const queries = kinds.map((kind) => {
    const { table, dateColumn, condition } = SOURCES[kind];
    return `SELECT ${dateColumn} AS entryDate FROM ${table.name}
      WHERE ${dateColumn} <= ? AND ${condition}`;
  });
  // SQLite merges the date indexes and stops at the offset, so older rows are never read.
  const row = await connection.getFirstAsync(
    `${queries.join(' UNION ALL ')} ORDER BY entryDate DESC LIMIT 1 OFFSET ?`,
    [...kinds.map(() => endDate), offset],
  );
  return row?.entryDate ?? null;
}

/** Returns the `{ kind, date, record }` entries of one kind in a date range, newest first. */
export async function selectEntries(connection, kind, { startDate, endDate }) {
  const { table, dateColumn, condition } = SOURCES[kind];
  const clause = `WHERE ${dateColumn} BETWEEN ? AND ? AND ${condition}
    ORDER BY ${dateColumn} DESC, id DESC`;
  const records = await selectRecords(connection, table, clause, [startDate, endDate]);
  return records.map((record) => ({ kind, date: record[dateColumn], record }));
}

/** Returns the changes that the sessions of a date range made, except reverted ones. */
export function selectSessionChangesBetween(connection, { startDate, endDate }) {
  const clause = `WHERE sessionId IN (SELECT id FROM Session WHERE localDate BETWEEN ? AND ?)
    AND (SELECT cause FROM ProgressionChange AS later
      WHERE later.protocolId = ProgressionChange.protocolId AND later.id > ProgressionChange.id
      ORDER BY later.id LIMIT 1) IS NOT 'revert'`;
  return selectRecords(connection, CHANGE_TABLE, clause, [startDate, endDate]);
}
