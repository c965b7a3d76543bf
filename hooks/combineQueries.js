/** Combines `useScreenQuery` results into one whose `data` lists theirs once all have loaded. */
export function combineQueries(queries) {
  const results = queries.map(({ data }) => data);
  return {
    data: results.includes(undefined) ? undefined : results,
    hasFailed: queries.some(({ hasFailed }) => hasFailed),
    retryQuery: () => queries.forEach(({ retryQuery }) => retryQuery()),
  };
}
