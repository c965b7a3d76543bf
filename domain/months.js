// A month is identified by its first local date, `YYYY-MM-01`.

import { addDays, countDaysBetween, listDates } from './dates';

const MAX_DAYS_PER_MONTH = 31;

export function getMonthStart(localDate) {
  return `${localDate.slice(0, 7)}-01`;
}

export function getPreviousMonthStart(monthStart) {
  return getMonthStart(addDays(monthStart, -1));
}

export function getNextMonthStart(monthStart) {
  return getMonthStart(addDays(monthStart, MAX_DAYS_PER_MONTH));
}

export function listMonthDates(monthStart) {
  return listDates(monthStart, countDaysBetween(monthStart, getNextMonthStart(monthStart)));
}
