import { addDays, MS_PER_DAY } from '../domain/dates';

/** Returns a clock that is `dayOffset` days ahead of `clock`, or behind it when negative. */
export function createOffsetClock(clock, dayOffset) {
  const offsetMs = dayOffset * MS_PER_DAY;
  const getTimestampMs = () => clock.getTimestampMs() + offsetMs;
  return {
    getTimestampMs,
    getMonotonicMs: clock.getMonotonicMs,
    getLocalDate: (timestampMs = getTimestampMs()) =>
      addDays(clock.getLocalDate(timestampMs - offsetMs), dayOffset),
  };
}
