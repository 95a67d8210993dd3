import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '../context/ConnectivityContext';
import { useQueryOptions } from './useQueryOptions';

const hashFilters = ([url, { q, ...filters }]) => hashKey([url, filters]);

/** Reads a list page by page. Returns `{ query, items, firstPage, filterKey }`. */
export function usePagedQuery(request) {
  const isOnline = useIsOnline();
  const options = useQueryOptions(request);
  const filterKey = hashFilters(options.queryKey);
  const query = useInfiniteQuery({
    ...options,
    // The rows stay while only the search text changes.
    placeholderData: (data, previousQuery) =>
      isOnline && data && hashFilters(previousQuery.queryKey) === filterKey ? data : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  return { query, items, firstPage: pages?.[0], filterKey };
}

/** Lets a running refetch finish first, because cancelling it would leave the loaded rows stale. */
export async function loadNextPage({ data, hasNextPage, fetchNextPage }) {
  if (!hasNextPage) return;
  const result = await fetchNextPage({ cancelRefetch: false });
  const hasJoinedRefetch = result.isSuccess && result.data.pages.length === data.pages.length;
  if (hasJoinedRefetch && result.hasNextPage) fetchNextPage({ cancelRefetch: false });
}
