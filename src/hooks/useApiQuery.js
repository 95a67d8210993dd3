import { useQuery } from '@tanstack/react-query';

import { useQueryOptions } from './useQueryOptions';

/**
 * Reads `request` through the cache. A falsy `request` sends nothing. While `isVisible` is false,
 * the cached data is returned and not refetched.
 */
export function useApiQuery(request, { isVisible } = {}) {
  return useQuery(useQueryOptions(request, isVisible));
}
