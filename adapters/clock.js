/**
 * Returns the `YYYY-MM-DD` date of a timestamp in `timeZone`, by default the device's. Hermes caches
 * the time zone of `Date` until restart, so each call creates a new formatter.
 */
export function convertToLocalDate(timestampMs, timeZone) {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone };
  const text = new Intl.DateTimeFormat('en-US', options).format(timestampMs);
  const [month, day, year] = text.split('/');
  return `${year}-${month}-${day}`;
}

export const clock = {
  /** Wall-clock time. It includes device sleep, and jumps when the system clock is set. */
  getTimestampMs: () => Date.now(),
  /** Never jumps, but can omit device sleep. */
  getMonotonicMs: () => performance.now(),
  getLocalDate: (timestampMs = Date.now()) => convertToLocalDate(timestampMs),
};
