import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween } from '../domain/dates';
import { t } from './i18n';

const SECONDS_PER_MINUTE = 60;

/** Formats a `YYYY-MM-DD` date with a date-fns pattern. */
export function formatDatePattern(localDate, pattern) {
  return format(parseISO(localDate), pattern);
}

/** "Wed 13 Jan", with the year when it is not the year of `currentDate`. */
export function formatDate(localDate, currentDate = localDate) {
  const isCurrentYear = localDate.slice(0, 4) === currentDate.slice(0, 4);
  return formatDatePattern(localDate, isCurrentYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatRelativeDate(localDate, currentDate) {
  const dayCount = countDaysBetween(currentDate, localDate);
  if (dayCount === 0) return t('date.today');
  if (dayCount === 1) return t('date.tomorrow');
  if (dayCount === -1) return t('date.yesterday');
  return formatDate(localDate, currentDate);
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
