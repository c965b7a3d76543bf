// The rules of a backup that span several records. domain/schemas/ checks each record alone.

import { PROTOCOL_IDS } from './protocols';

export const MAX_BACKUP_MEGABYTES = 50;

// Later writes increment ids and `stallCount`, so restored values must stay far below their limit.
const MAX_RESTORED_COUNTER = 1_000_000_000;

/** The reason why a file cannot be restored. docs/data-formats.md lists each `code`. */
export class BackupError extends Error {
  /** `details` has those of `tableName`, `recordIndex`, `record`, `field` and `value` that apply. */
  constructor(code, details = {}) {
    const path = [details.tableName, details.recordIndex, details.field];
    const location = path.filter((segment) => segment !== undefined).join('.') || 'file';
    super(`backup refused with code ${code} at ${location}`);
    this.name = 'BackupError';
    this.code = code;
    this.details = details;
  }
}

function checkEachRecord(records, { tableName, field, code, isValid }) {
  records[tableName].forEach((record, recordIndex) => {
    const value = record[field];
    if (!isValid(value, record)) {
      throw new BackupError(code, { tableName, recordIndex, record, field, value });
    }
  });
}

function checkUnique(records, tableName, field) {
  const previousValues = new Set();
  function isValid(value) {
    const isDuplicate = value !== null && previousValues.has(value);
    previousValues.add(value);
    return !isDuplicate;
  }
  checkEachRecord(records, { tableName, field, code: 'duplicateValue', isValid });
}

function checkKeys(records) {
  const isValid = (id) => id <= MAX_RESTORED_COUNTER;
  const tableNames = ['BaselineTest', 'Plan', 'Session', 'CheckIn', 'Tweak', 'ProgressionChange'];
  for (const tableName of tableNames) {
    checkEachRecord(records, { tableName, field: 'id', code: 'invalidValue', isValid });
    checkUnique(records, tableName, 'id');
  }
  checkUnique(records, 'ProtocolState', 'protocolId');
  checkUnique(records, 'SessionMove', 'fromDate');
  checkUnique(records, 'SessionMove', 'toDate');
  checkUnique(records, 'CheckIn', 'date');
  checkUnique(records, 'ProgressionChange', 'sessionId');
  checkUnique(records, 'AnsweredSuggestion', 'causeKey');
}

function checkStallCounts(records) {
  checkEachRecord(records, {
    tableName: 'ProtocolState',
    field: 'stallCount',
    code: 'invalidValue',
    isValid: (stallCount) => stallCount <= MAX_RESTORED_COUNTER,
  });
  checkEachRecord(records, {
    tableName: 'Session',
    field: 'paramsSnapshot',
    code: 'invalidValue',
    isValid: ({ stallCount }) => stallCount <= MAX_RESTORED_COUNTER,
  });
}

function checkRecordCounts({ Profile, ProtocolState, Session }) {
  if (Profile.length !== 1) throw new BackupError('profileCount');
  if (ProtocolState.length !== PROTOCOL_IDS.length) throw new BackupError('protocolCount');
  if (Session.filter(({ status }) => status === 'in_progress').length > 1) {
    throw new BackupError('runningSessionCount');
  }
}

/** The schedule follows the plan with the highest id, so that one must be the active plan. */
function checkActivePlan({ Plan }) {
  const latestPlanId = Plan.reduce((maxId, { id }) => Math.max(maxId, id), 0);
  const isConsistent = ({ id, active }) => active === (id === latestPlanId);
  if (Plan.length === 0 || !Plan.every(isConsistent)) throw new BackupError('activePlan');
}

function checkReferences(records) {
  const code = 'missingReference';
  const baselineIds = new Set(records.BaselineTest.map(({ id }) => id));
  const tweakIds = new Set(records.Tweak.map(({ id }) => id));
  const sessionsById = new Map(records.Session.map((session) => [session.id, session]));

  checkEachRecord(records, {
    tableName: 'Plan',
    field: 'baselineId',
    code,
    isValid: (baselineId, plan) =>
      baselineId === null ? !plan.active : baselineIds.has(baselineId),
  });
  checkEachRecord(records, {
    tableName: 'ProgressionChange',
    field: 'sessionId',
    code,
    isValid: (sessionId, change) =>
      sessionId === null || sessionsById.get(sessionId)?.protocolId === change.protocolId,
  });
  checkEachRecord(records, {
    tableName: 'ProgressionChange',
    field: 'tweakId',
    code,
    isValid: (tweakId) => tweakId === null || tweakIds.has(tweakId),
  });
}

/** Throws a BackupError unless `records`, keyed by table name, are consistent with each other. */
export function checkBackupIntegrity(records) {
  checkKeys(records);
  checkStallCounts(records);
  checkRecordCounts(records);
  checkActivePlan(records);
  checkReferences(records);
}
