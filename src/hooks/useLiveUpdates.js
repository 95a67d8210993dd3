import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { connectLiveUpdates, createTopicInvalidator } from '../api/liveUpdates';
import { useIsOnline } from '../context/ConnectivityContext';
import { useSession } from '../context/SessionContext';
import { useIsForeground } from './useIsForeground';

/** Refetches what is on screen when the server announces a change. */
export function useLiveUpdates(openSocket) {
  const { api, isSignedIn, refreshAdmin } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isActive = isSignedIn && isOnline && isForeground;

  useEffect(() => {
    if (!isActive) return undefined;
    const invalidator = createTopicInvalidator(queryClient);
    const disconnect = connectLiveUpdates({
      api,
      openSocket,
      onTopics: invalidator.addTopics,
      onReconnect: () => queryClient.invalidateQueries(),
      // The request renews the tokens, or ends the session for the right reason.
      onUnauthorized: refreshAdmin,
    });
    return () => {
      disconnect();
      invalidator.stop();
      // Changes go unannounced from here on, so every read refetches when it is next shown.
      queryClient.invalidateQueries({ refetchType: 'none' });
    };
  }, [api, isActive, openSocket, queryClient, refreshAdmin]);
}
