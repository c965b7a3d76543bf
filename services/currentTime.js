/** Returns the ISO timestamp `date` and the `localDate` that a new record stores. */
export function getCurrentTime(clock) {
  const timestampMs = clock.getTimestampMs();
  return { date: new Date(timestampMs).toISOString(), localDate: clock.getLocalDate(timestampMs) };
}
