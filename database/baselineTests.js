import { baselineTestSchema } from '../domain/schemas';
import { defineTable, deleteRecord, insertRecord, selectRecord, selectRecords } from './records';

export const BASELINE_TEST_TABLE = defineTable({
  name: 'BaselineTest',
  schema: baselineTestSchema,
});

/** Returns the test that the active plan is built on, or null before the first test. */
export function selectActiveBaselineTest(connection) {
  const clause = 'WHERE id = (SELECT baselineId FROM Plan WHERE active = 1)';
  return selectRecord(connection, BASELINE_TEST_TABLE, clause);
}

export function selectBaselineTest(connection, baselineId) {
  return selectRecord(connection, BASELINE_TEST_TABLE, 'WHERE id = ?', [baselineId]);
}

export function selectBaselineTests(connection) {
  return selectRecords(connection, BASELINE_TEST_TABLE, 'ORDER BY localDate, id');
}

export function insertBaselineTest(connection, fields) {
  return insertRecord(connection, BASELINE_TEST_TABLE, fields);
}

export function deleteBaselineTest(connection, baselineId) {
  return deleteRecord(connection, BASELINE_TEST_TABLE, baselineId);
}
