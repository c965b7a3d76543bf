import { baselineTestSchema } from '../domain/schemas/plan';
import {
  defineTable,
  deleteRecord,
  insertRecord,
  selectRecord,
  selectRecords,
  selectValues,
} from './records';

export const BASELINE_TEST_TABLE = defineTable({
  name: 'BaselineTest',
  schema: baselineTestSchema,
});

/** Returns the test that the active plan is built on, or null before the first test. */
export function selectActiveBaselineTest(connection) {
  const clause = 'WHERE id = (SELECT baselineId FROM Plan WHERE active = 1)';
  return selectRecord(connection, BASELINE_TEST_TABLE, clause);
}

export function selectBaselineTests(connection) {
  return selectRecords(connection, BASELINE_TEST_TABLE, 'ORDER BY localDate, id');
}

export function selectBaselineTestDates(connection, { startDate, endDate }) {
  const query = 'SELECT localDate AS value FROM BaselineTest WHERE localDate BETWEEN ? AND ?';
  return selectValues(connection, query, [startDate, endDate]);
}

export function insertBaselineTest(connection, fields) {
  return insertRecord(connection, BASELINE_TEST_TABLE, fields);
}

export function deleteBaselineTest(connection, baselineId) {
  return deleteRecord(connection, BASELINE_TEST_TABLE, baselineId);
}
