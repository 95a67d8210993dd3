import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refetchIfStale } from '../api/queryCache';
import { buildQueryOptions } from '../api/queryOptions';
import { useSession } from '../context/SessionContext';

const NO_REQUEST = { method: 'GET', url: '', topics: [] };

/**
 * A covered screen keeps its data but does not refetch until it is on screen again. `enabled` reads
 * the focus on demand, because `useIsFocused` would re-render the whole screen as it is covered.
 */
export function useQueryOptions(request, isVisible = true) {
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
 * A query re-renders its component only for the properties that have been read. A screen's first
 * frame renders no error state, so a request that failed during it would leave the skeleton showing.
 */
export function trackErrorState(query) {
  void query.isError;
  return query;
}
