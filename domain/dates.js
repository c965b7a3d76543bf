// A local date is a `YYYY-MM-DD` string. Arithmetic runs in UTC, where every day has 24 hours, so
// results do not depend on the device's time zone or on daylight-saving changes.

export const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;
const MIN_DAYS_PER_MONTH = 28;

export const DAYS_PER_WEEK = 7;

/** Weekday numbers in display order. Weekday 0 is Sunday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function getEpochDay(localDate) {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function addDays(localDate, dayCount) {
  // A streak steps through thousands of days, and a step within one month needs no Date.
  const dayOfMonth = Number(localDate.slice(-2)) + dayCount;
  if (dayOfMonth >= 1 && dayOfMonth <= MIN_DAYS_PER_MONTH) {
    return localDate.slice(0, -2) + String(dayOfMonth).padStart(2, '0');
  }
  return new Date((getEpochDay(localDate) + dayCount) * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

export function getWeekday(localDate) {
  return (getEpochDay(localDate) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

/** Returns the Monday on or before `localDate`. */
export function getWeekStart(localDate) {
  return addDays(localDate, -WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(localDate)));
}

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Rejects other formats and dates that do not exist, such as 2027-02-30. */
export function isLocalDate(text) {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text
  );
}
