import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../context/ConnectivityContext';
import { useDebouncedValue } from './useDebouncedValue';
import { useQueryOptions } from './useQueryOptions';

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
