import { useCallback, useRef, useState } from 'react';
import { loadHistoryPage } from '../services/history';
import { useScreenQuery } from './useScreenQuery';
import { useServiceContext } from './useServiceContext';

/**
 * A `useScreenQuery` of the history that `loadNextPage` extends. After a write it reloads every
 * loaded day at once, so the list keeps its length and its scroll position.
 */
export function useHistory(filter) {
  const context = useServiceContext();
  const lastPageRef = useRef(null);

  const loadHistory = useCallback(function loadHistory(serviceContext, parameters) {
    if (lastPageRef.current?.filter !== parameters.filter) lastPageRef.current = null;
    const startDate = lastPageRef.current?.startDate;
    return loadHistoryPage(serviceContext, { ...parameters, startDate });
  }, []);
  const query = useScreenQuery(loadHistory, { filter });

  // Appended pages belong to the query result `base`, and a reload supersedes them.
  const [extension, setExtension] = useState(null);
  const isExtended = extension !== null && extension.base === query.data;
  const data = isExtended ? extension.data : query.data;

  async function loadNextPage() {
    if (data.nextEndDate === null) return;
    const base = query.data;
    try {
      const page = await loadHistoryPage(context, {
        filter: data.filter,
        endDate: data.nextEndDate,
      });
      lastPageRef.current = page;
      const entries = [...data.entries, ...page.entries];
      setExtension({ base, data: { ...page, entries }, hasFailed: false });
    } catch (error) {
      console.warn('loadHistoryPage failed; the end of the list offers a retry', error);
      setExtension({ base, data, hasFailed: true });
    }
  }

  return { ...query, data, loadNextPage, hasNextPageFailed: isExtended && extension.hasFailed };
}
