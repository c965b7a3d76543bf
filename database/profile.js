import { profileSchema } from '../domain/schemas/profile';
import { defineTable, selectRecord, upsertRecord } from './records';

export const PROFILE_TABLE = defineTable({
  name: 'Profile',
  schema: profileSchema,
  jsonColumns: ['edgesMm'],
  booleanColumns: ['isRestReminderEnabled', 'wasNotificationDenied', 'isSoundEnabled'],
});

export function selectProfile(connection) {
  return selectRecord(connection, PROFILE_TABLE);
}

export function upsertProfile(connection, profile) {
  return upsertRecord(connection, PROFILE_TABLE, profile);
}

/** Merges `changes` into the stored profile. */
export async function updateProfile(connection, changes) {
  return upsertProfile(connection, { ...(await selectProfile(connection)), ...changes });
}
