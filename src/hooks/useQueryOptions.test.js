import { QueryClient, useQuery } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { trackLoadState } from './useQueryOptions';

/** Returns a mock that records the renders of a component that reads no property of its query. */
function renderUnreadQuery(queryFn) {
  const queryClient = new QueryClient();
  const options = { queryKey: ['record'], queryFn, retry: false, gcTime: Infinity };
  const useUnreadQuery = jest.fn(() => trackLoadState(useQuery(options, queryClient)));
  renderHook(useUnreadQuery);
  return useUnreadQuery;
}

test.each([
  ['succeeds', () => Promise.resolve('data')],
  ['fails', () => Promise.reject(new Error('unreachable'))],
])('a request that %s before its result is read re-renders its component', async (_, queryFn) => {
  const useUnreadQuery = renderUnreadQuery(queryFn);

  await waitFor(() => expect(useUnreadQuery).toHaveBeenCalledTimes(2));
});
