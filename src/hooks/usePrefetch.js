import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { prefetchRequest } from '../api/queryOptions';
import { useSession } from '../context/SessionContext';

/** After each sign-in, caches `listRequests(currentDate)` one by one, for use offline. */
export function usePrefetch(listRequests) {
  const { api, admin, isSignedIn } = useSession();
  const queryClient = useQueryClient();
  const { currentDate } = admin.business;

  useEffect(() => {
    let isActive = isSignedIn;
    async function prefetchRequests() {
      for (const request of listRequests(currentDate)) {
        if (isActive) await prefetchRequest(queryClient, api, request);
      }
    }
    prefetchRequests();
    return () => {
      isActive = false;
    };
  }, [api, currentDate, isSignedIn, listRequests, queryClient]);
}
