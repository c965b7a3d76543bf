import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween } from '../domain/dates';
import { SECONDS_PER_MINUTE } from '../domain/units';
import { t } from './i18n';

const DAY_KEYS_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats a `YYYY-MM-DD` date with a date-fns pattern. */
export function formatDatePattern(localDate, pattern) {
  return format(parseISO(localDate), pattern);
}

/** "Wed 13 Jan", with the year when it is not the year of `currentDate`. */
export function formatDate(localDate, currentDate = localDate) {
  const isCurrentYear = localDate.slice(0, 4) === currentDate.slice(0, 4);
  return formatDatePattern(localDate, isCurrentYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Returns 'yesterday', 'today' or 'tomorrow', or null for any other date. */
export function getRelativeDayKey(localDate, currentDate) {
  return DAY_KEYS_BY_OFFSET[countDaysBetween(currentDate, localDate)] ?? null;
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatRelativeDate(localDate, currentDate) {
  const key = getRelativeDayKey(localDate, currentDate);
  return key === null ? formatDate(localDate, currentDate) : t(`date.${key}`);
}

/** "2:06" */
export function formatClock(durationSec) {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  return `${minutes}:${String(durationSec % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

/** "20 s" under a minute, otherwise the nearest minute: "13 min". */
export function formatDuration(durationSec) {
  if (durationSec < SECONDS_PER_MINUTE) return t('duration.seconds', { value: durationSec });
  return t('duration.minutes', { value: Math.round(durationSec / SECONDS_PER_MINUTE) });
}
