import { LOG_DATE_FIELDS, LOG_TABLE_NAMES } from '../domain/logTables';
import { ANSWERED_SUGGESTION_TABLE } from './answeredSuggestions';
import { deleteBaselineDraft } from './baselineDraft';
import { BASELINE_TEST_TABLE } from './baselineTests';
import { CHECK_IN_TABLE } from './checkIns';
import { PLAN_TABLE } from './plans';
import { PROFILE_TABLE } from './profile';
import { CHANGE_TABLE } from './progressionChanges';
import { PROTOCOL_STATE_TABLE } from './protocolStates';
import { convertRecordToValues, formatColumnList, selectRecords } from './records';
import { SESSION_MOVE_TABLE } from './sessionMoves';
import { SESSION_TABLE } from './sessions';
import { TWEAK_TABLE } from './tweaks';

// Keeps a statement far below SQLite's limit of 32,766 bound parameters.
const INSERT_BATCH_SIZE = 200;

/** The tables of training data and settings. Each follows the tables that it references. */
export const TRAINING_TABLES = [
  PROFILE_TABLE,
  BASELINE_TEST_TABLE,
  PLAN_TABLE,
  PROTOCOL_STATE_TABLE,
  SESSION_TABLE,
  SESSION_MOVE_TABLE,
  CHECK_IN_TABLE,
  TWEAK_TABLE,
  CHANGE_TABLE,
  ANSWERED_SUGGESTION_TABLE,
];

/** Returns the records of every training table, keyed by table name. */
export async function selectAllRecords(connection) {
  const recordsByTable = {};
  for (const table of TRAINING_TABLES) {
    const clause = `ORDER BY ${table.primaryKey}`;
    recordsByTable[table.name] = await selectRecords(connection, table, clause);
  }
  return recordsByTable;
}

/** Returns the number of records in every training table, keyed by table name. */
export function selectRecordCounts(connection) {
  const counts = TRAINING_TABLES.map(({ name }) => `(SELECT count(*) FROM ${name}) AS "${name}"`);
  return connection.getFirstAsync(`SELECT ${counts.join(', ')}`);
}

/** Returns the records of one log table, oldest first. */
export function selectLogRecords(connection, tableName) {
  const table = TRAINING_TABLES.find(({ name }) => name === tableName);
  return selectRecords(connection, table, `ORDER BY ${LOG_DATE_FIELDS[tableName]}, id`);
}

/** Counts the records of all log tables that are dated after `localDate`. */
export async function countLogRecordsAfter(connection, localDate) {
  const dateQueries = LOG_TABLE_NAMES.map(
    (tableName) => `SELECT ${LOG_DATE_FIELDS[tableName]} AS logDate FROM ${tableName}`,
  );
  const { recordCount } = await connection.getFirstAsync(
    `SELECT count(*) AS recordCount FROM (${dateQueries.join(' UNION ALL ')}) WHERE logDate > ?`,
    [localDate],
  );
  return recordCount;
}

/** Empties every training table and the baseline draft. The entitlement cache stays. */
export async function deleteAllRecords(connection) {
  await deleteBaselineDraft(connection);
  for (const table of TRAINING_TABLES.toReversed()) {
    await connection.runAsync(`DELETE FROM ${table.name}`);
  }
}

async function insertBatch(connection, table, records) {
  const rowPlaceholder = `(${table.columns.map(() => '?').join(', ')})`;
  await connection.runAsync(
    `INSERT INTO ${table.name} (${formatColumnList(table)})
     VALUES ${records.map(() => rowPlaceholder).join(', ')}`,
    records.flatMap((record) => convertRecordToValues(table, record)),
  );
}

/** Replaces all training data with validated records, keyed by table name. */
export async function replaceAllRecords(connection, recordsByTable) {
  await deleteAllRecords(connection);
  for (const table of TRAINING_TABLES) {
    const records = recordsByTable[table.name];
    for (let offset = 0; offset < records.length; offset += INSERT_BATCH_SIZE) {
      await insertBatch(connection, table, records.slice(offset, offset + INSERT_BATCH_SIZE));
    }
  }
}
