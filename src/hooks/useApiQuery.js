import { useNavigation } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { refetchIfStale } from '../api/queryCache';
import { buildQueryOptions } from '../api/queryOptions';
import { useIsOnline } from '../context/ConnectivityContext';
import { useSession } from '../context/SessionContext';
import { useDebouncedValue } from './useDebouncedValue';

const NO_REQUEST = { method: 'GET', url: '', topics: [] };

/**
 * A covered screen keeps its data but does not refetch until it is on screen again. `enabled` reads
 * the focus on demand, because `useIsFocused` would re-render the whole screen as it is covered.
 */
function useQueryOptions(request, isVisible = true) {
  const { api, isSignedIn } = useSession();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const options = buildQueryOptions(api, request || NO_REQUEST);
  const handleFocus = useEffectEvent(() => refetchIfStale(queryClient, options.queryKey));

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return {
    ...options,
    enabled: () => Boolean(request) && isVisible && isSignedIn && navigation.isFocused(),
  };
}

/**
 * Reads `request` through the cache. A falsy `request` sends nothing. While `isVisible` is false,
 * the cached data is returned and not refetched.
 */
export function useApiQuery(request, { isVisible } = {}) {
  return useQuery(useQueryOptions(request, isVisible));
}

/**
 * Reads a request that changes as the user types, such as a form's preview. The last result stays
 * until the next arrives; `isCurrent` tells whether `data` answers the present `request`.
 */
export function useDebouncedQuery(request) {
  const isOnline = useIsOnline();
  const requestJson = JSON.stringify(request || null);
  const debouncedJson = useDebouncedValue(requestJson);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    ...useQueryOptions(JSON.parse(debouncedJson)),
    placeholderData: keepPreviousData,
  });
  const isCurrent = requestJson === debouncedJson && data !== undefined && !isPlaceholderData;
  // Offline, no next result arrives, so the last one would stay beside other input indefinitely.
  const isShown = request && (isOnline || isCurrent);
  return { data: isShown ? data : undefined, error, isCurrent, refetch };
}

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

/** Waits for a running refetch, which `fetchNextPage` would cancel, leaving the loaded rows stale. */
export async function loadNextPage(query) {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  query.fetchNextPage({ cancelRefetch: false });
}
