// Converts between records and the backup file that docs/data-formats.md describes.

import { parse as parseCsv } from 'papaparse';
import * as v from 'valibot';
import { TRAINING_TABLES } from '../database/allRecords';
import { BackupError, checkBackupIntegrity } from '../domain/backup';
import { isLocalDate } from '../domain/dates';

const BACKUP_FORMAT = 'twenty-mil-backup';
const BACKUP_VERSION = 1;
const CSV_SAMPLE_LENGTH = 10_000;
const MIN_CSV_COLUMN_COUNT = 3;

/** `time` is the result of `getCurrentTime`, and `records` are keyed by table name. */
export function serializeBackup({ time, records }) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: time.date,
    createdOn: time.localDate,
    records,
  });
}

function decodeText(bytes) {
  try {
    // With `stream`, a file that ends inside a character decodes, and is then found truncated.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError('notUtf8');
  }
}

/** Returns the BackupError code for trimmed text that is not JSON. */
function classifyInvalidJson(text) {
  if (text === '') return 'empty';
  const isObject = text.startsWith('{');
  const countCharacter = (character) => text.split(character).length - 1;
  if (isObject && countCharacter('{') > countCharacter('}')) return 'truncated';
  if (text.includes(`"${BACKUP_FORMAT}"`)) return 'invalidSyntax';
  const [firstRow] = parseCsv(text.slice(0, CSV_SAMPLE_LENGTH)).data;
  return !isObject && firstRow.length >= MIN_CSV_COLUMN_COUNT ? 'csv' : 'otherFormat';
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(classifyInvalidJson(text));
  }
}

function checkHeader(content) {
  if (content?.format !== BACKUP_FORMAT) throw new BackupError('otherFormat');
  const { version, createdOn } = content;
  if (Number.isInteger(version) && version > BACKUP_VERSION) throw new BackupError('newerVersion');
  if (version !== BACKUP_VERSION || typeof createdOn !== 'string' || !isLocalDate(createdOn)) {
    throw new BackupError('invalidHeader');
  }
}

/** Names the innermost field of a valibot issue, such as `pain` for `painLog.2.pain`. */
function convertIssueToError(issue, details) {
  const pathItem = issue.path?.findLast(({ key }) => typeof key === 'string');
  if (!pathItem) return new BackupError('invalidRecord', details);
  const { key: field, value } = pathItem;
  const code = value === undefined || value === null ? 'missingValue' : 'invalidValue';
  return new BackupError(code, { ...details, field, value });
}

function parseTable({ name: tableName, schema }, tableContent) {
  if (!Array.isArray(tableContent)) throw new BackupError('missingTable', { tableName });
  return tableContent.map((record, recordIndex) => {
    const { success, output, issues } = v.safeParse(schema, record, { abortEarly: true });
    if (!success) throw convertIssueToError(issues[0], { tableName, recordIndex, record });
    return output;
  });
}

/**
 * Returns `{ createdOn, records }`, or throws a BackupError. It reads only the tables and fields
 * that the app defines, so no name from the file reaches SQL.
 */
export function parseBackup(bytes) {
  const content = parseJson(decodeText(bytes).trim());
  checkHeader(content);
  const records = Object.fromEntries(
    TRAINING_TABLES.map((table) => [table.name, parseTable(table, content.records?.[table.name])]),
  );
  checkBackupIntegrity(records);
  return { createdOn: content.createdOn, records };
}
