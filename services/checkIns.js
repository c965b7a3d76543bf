import { deleteCheckIn, selectCheckIn, upsertCheckIn } from '../database/checkIns';
import { calculateReadiness } from '../domain/readiness';

export function loadCheckIn({ database }, { date }) {
  return database.read((connection) => selectCheckIn(connection, date));
}

/** Stores the check-in of `date`, today by default. A second one on a date edits the first. */
export function saveCheckIn({ database, clock }, { date = clock.getLocalDate(), ...ratings }) {
  const fields = { ...ratings, date, readiness: calculateReadiness(ratings) };
  return database.write((connection) => upsertCheckIn(connection, fields));
}

export function removeCheckIn({ database }, { checkInId }) {
  return database.write((connection) => deleteCheckIn(connection, checkInId));
}
