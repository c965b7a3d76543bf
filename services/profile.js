import { selectProfile, upsertProfile } from '../database/profile';
import { getCurrentTime } from './currentTime';

const DEFAULT_SETTINGS = {
  assistMethod: 'pulley',
  weightStepKg: null,
  reminderTime: null,
  isRestReminderEnabled: false,
  wasNotificationDenied: false,
  isSoundEnabled: true,
};

/** Creates the profile from the onboarding fields, or merges `fields` into the stored one. */
export function saveProfile({ database, clock, identifiers }, fields) {
  return database.write(async (connection) => {
    const profile = (await selectProfile(connection)) ?? {
      ...DEFAULT_SETTINGS,
      id: identifiers.createUuid(),
      createdAt: getCurrentTime(clock).date,
    };
    return upsertProfile(connection, { ...profile, ...fields });
  });
}
