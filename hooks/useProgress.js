import { loadCalendarMonth, loadProgressOverview, loadProtocolTrend } from '../services/progress';
import { useScreenQuery } from './useScreenQuery';

/**
 * A `useScreenQuery` result with `{ overview, trend, month }` as its data. They are three queries,
 * so that a change of protocol or month does not read years of check-ins again.
 */
export function useProgress({ rangeId, protocolId, monthStart }) {
  const overview = useScreenQuery(loadProgressOverview, { rangeId });
  const trend = useScreenQuery(loadProtocolTrend, { rangeId, protocolId });
  const month = useScreenQuery(loadCalendarMonth, { monthStart });
  const queries = [overview, trend, month];
  const isLoaded = queries.every(({ data }) => data !== undefined);

  return {
    data: isLoaded ? { overview: overview.data, trend: trend.data, month: month.data } : undefined,
    hasFailed: queries.some(({ hasFailed }) => hasFailed),
    retryQuery: () => queries.forEach(({ retryQuery }) => retryQuery()),
  };
}
