import { planSchema } from '../domain/schemas/plan';
import { defineTable, insertRecord, selectRecord, selectRecords } from './records';

export const PLAN_TABLE = defineTable({
  name: 'Plan',
  schema: planSchema,
  jsonColumns: ['weeklySchedule'],
  booleanColumns: ['active'],
});

export function selectActivePlan(connection) {
  return selectRecord(connection, PLAN_TABLE, 'WHERE active = 1');
}

/** Returns the plan that applied on `startDate` and all later plans, oldest first. */
export function selectPlansFrom(connection, startDate) {
  const clause = `WHERE id >= coalesce((SELECT max(id) FROM Plan WHERE startsOn <= ?), 0)
    ORDER BY id`;
  return selectRecords(connection, PLAN_TABLE, clause, [startDate]);
}

export async function insertActivePlan(connection, fields) {
  await connection.runAsync('UPDATE Plan SET active = 0 WHERE active = 1');
  return insertRecord(connection, PLAN_TABLE, { ...fields, active: true });
}
