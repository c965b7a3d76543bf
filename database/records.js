// Converts between records and rows. Table and column names come only from table definitions, and
// values reach SQL only as bound parameters.

import * as v from 'valibot';

/** The columns of a table are the fields of its record schema. */
export function defineTable({
  name,
  schema,
  primaryKey = 'id',
  jsonColumns = [],
  booleanColumns = [],
}) {
  const columns = Object.keys(schema.entries);
  return { name, schema, primaryKey, columns, jsonColumns, booleanColumns };
}

/** Returns the record without unknown fields. Throws a RangeError that names the invalid field. */
function parseRecord(schema, record) {
  const { success, output, issues } = v.safeParse(schema, record, { abortEarly: true });
  if (success) return output;
  throw new RangeError(`${v.getDotPath(issues[0])}: ${issues[0].message}`);
}

function convertRowToRecord(table, row) {
  const record = { ...row };
  for (const column of table.jsonColumns) record[column] = JSON.parse(row[column]);
  for (const column of table.booleanColumns) record[column] = row[column] === 1;
  return record;
}

/** Returns the record's SQL values in the order of `table.columns`. */
export function convertRecordToValues(table, record) {
  return table.columns.map((column) => {
    if (table.jsonColumns.includes(column)) return JSON.stringify(record[column]);
    if (table.booleanColumns.includes(column)) return Number(record[column]);
    return record[column];
  });
}

export function formatColumnList(table) {
  return table.columns.map((column) => `"${column}"`).join(', ');
}

export async function selectRecords(connection, table, clause = '', parameters = []) {
  const rows = await connection.getAllAsync(`SELECT * FROM ${table.name} ${clause}`, parameters);
  return rows.map((row) => convertRowToRecord(table, row));
}

/** Returns the first matching record, or null. */
export async function selectRecord(connection, table, clause = '', parameters = []) {
  const [record] = await selectRecords(connection, table, `${clause} LIMIT 1`, parameters);
  return record ?? null;
}

/** Returns the `value` column of a query. One JSON row crosses the native boundary, not many. */
export async function selectValues(connection, query, parameters = []) {
  const sql = `SELECT json_group_array(value) AS json FROM (${query})`;
  const { json } = await connection.getFirstAsync(sql, parameters);
  return JSON.parse(json);
}

/** Validates the record, then inserts it or updates the row with its primary key. */
export async function upsertRecord(connection, table, record) {
  const validRecord = parseRecord(table.schema, record);
  const placeholders = table.columns.map(() => '?');
  const assignments = table.columns
    .filter((column) => column !== table.primaryKey)
    .map((column) => `"${column}" = excluded."${column}"`);
  const conflictAction =
    assignments.length > 0 ? `UPDATE SET ${assignments.join(', ')}` : 'NOTHING';
  await connection.runAsync(
    `INSERT INTO ${table.name} (${formatColumnList(table)}) VALUES (${placeholders.join(', ')})
     ON CONFLICT (${table.primaryKey}) DO ${conflictAction}`,
    convertRecordToValues(table, validRecord),
  );
  return validRecord;
}

/** Inserts the fields under the next integer id, so ids are in creation order. */
export async function insertRecord(connection, table, fields) {
  const { id } = await connection.getFirstAsync(
    `SELECT coalesce(max(id), 0) + 1 AS id FROM ${table.name}`,
  );
  return upsertRecord(connection, table, { ...fields, id });
}

export async function deleteRecord(connection, table, key) {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE ${table.primaryKey} = ?`, [key]);
}
