export const RATING_FIELDS = ['soreness', 'sleep', 'energy'];

/** Returns the three ratings of `checkIn`. Each is null when there is no check-in. */
export function getRatings(checkIn) {
  return Object.fromEntries(RATING_FIELDS.map((field) => [field, checkIn?.[field] ?? null]));
}
