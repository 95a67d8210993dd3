import { useQuery } from '@tanstack/react-query';

import { trackErrorState, useQueryOptions } from './useQueryOptions';

/**
 * Reads `request` through the cache. A falsy `request` sends nothing. While `isVisible` is false,
 * the cached data is returned and not refetched.
 */
export function useApiQuery(request, { isVisible } = {}) {
  return trackErrorState(useQuery(useQueryOptions(request, isVisible)));
}
