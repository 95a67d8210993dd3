import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refetchIfStale } from '../api/queryCache';
import { buildQueryOptions } from '../api/queryOptions';
import { useIsFirstFrame } from '../context/FirstFrameContext';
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
  const isFirstFrame = useIsFirstFrame();
  const options = buildQueryOptions(api, request || NO_REQUEST);
  const handleFocus = useEffectEvent(() => refetchIfStale(queryClient, options.queryKey));

  // Opening a route also emits `focus`, which would refetch before the first frame is painted.
  useEffect(() => {
    if (isFirstFrame) return undefined;
    return navigation.addListener('focus', () => handleFocus());
  }, [isFirstFrame, navigation]);

  return {
    ...options,
    // A read without data starts in the first frame. A cached one refetches once it is shown.
    subscribed: !isFirstFrame || queryClient.getQueryData(options.queryKey) === undefined,
    enabled: () => Boolean(request) && isVisible && isSignedIn && navigation.isFocused(),
  };
}

/**
 * A query re-renders its component only for the properties that have been read. A screen's first
 * frame reads none of its content's, so a request that ended during it would leave the skeleton.
 */
export function trackLoadState(query) {
  void query.data;
  void query.isError;
  return query;
}
