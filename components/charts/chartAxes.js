import { scaleLinear, scaleUtc } from 'd3-scale';
import { countDaysBetween, MS_PER_DAY } from '../../domain/dates';
import { formatDatePattern } from '../../utils/formatTime';

const VALUE_TICK_COUNT = 3;
// A fitted axis spans at least this share of its highest value, so that a small change looks small.
const MIN_SPAN_RATIO = 0.12;
const DAYS_PER_MONTH = 31;
const DAYS_PER_YEAR = 366;

function fitValueScale(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const minSpan = max === 0 ? 1 : max * MIN_SPAN_RATIO;
  const padding = Math.max(minSpan - (max - min), 0) / 2;
  return scaleLinear()
    .domain([Math.max(min - padding, 0), max + padding])
    .nice(VALUE_TICK_COUNT);
}

/** Returns `{ domain, ticks }` for `valueRange`, or else for round limits around `values`. */
export function createValueAxis(values, valueRange) {
  const scale = valueRange
    ? scaleLinear().domain([valueRange.min, valueRange.max])
    : fitValueScale(values);
  return { domain: scale.domain(), ticks: scale.ticks(VALUE_TICK_COUNT) };
}

function selectDatePattern(dates, dayCount) {
  const areMonthStarts = dayCount > DAYS_PER_MONTH && dates.every((date) => date.endsWith('-01'));
  if (!areMonthStarts) return 'd MMM';
  if (dayCount <= DAYS_PER_YEAR) return 'MMM';
  return dates.every((date) => date.endsWith('-01-01')) ? 'yyyy' : 'MMM ’yy';
}

/** Returns at most `maxCount` evenly spaced `{ date, label }` ticks on days, months or years. */
export function listDateTicks({ startDate, endDate }, maxCount) {
  const candidateDates = scaleUtc()
    .domain([Date.parse(startDate), Date.parse(endDate)])
    .ticks(maxCount)
    .filter((tick) => tick.getTime() % MS_PER_DAY === 0)
    .map((tick) => tick.toISOString().slice(0, 10));
  const stride = Math.ceil(candidateDates.length / maxCount);
  const spacedDates = candidateDates.filter((_, index) => index % stride === 0);
  const dates = spacedDates.length > 1 ? spacedDates : [...new Set([startDate, endDate])];
  const pattern = selectDatePattern(dates, countDaysBetween(startDate, endDate));
  return dates.map((date) => ({ date, label: formatDatePattern(date, pattern) }));
}
