import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refetchIfStale } from '../api/queryCache';
import { buildQueryOptions, prefetchRequest } from '../api/queryOptions';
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
  const isEnabled = () => Boolean(request) && isVisible && isSignedIn && navigation.isFocused();
  const refetchStaleData = useEffectEvent(() => refetchIfStale(queryClient, options.queryKey));
  const fetchMissingData = useEffectEvent(() => {
    const isCached = queryClient.getQueryData(options.queryKey) !== undefined;
    if (isEnabled() && !isCached) prefetchRequest(queryClient, api, request);
  });

  // A timer starts the request after the screen is painted. In the first frame only a read without
  // data starts; a cached one refetches when it subscribes, once its content is shown.
  useEffect(() => {
    if (isFirstFrame) {
      const timer = setTimeout(() => fetchMissingData());
      return () => clearTimeout(timer);
    }
    return navigation.addListener('focus', () => setTimeout(() => refetchStaleData()));
  }, [isFirstFrame, navigation]);

  return {
    ...options,
    subscribed: !isFirstFrame,
    enabled: isEnabled,
  };
}
