import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../context/ConnectivityContext';
import { useSession } from '../context/SessionContext';

const CHECK_INTERVAL_MS = 15_000;

/** Ends an idle session, and otherwise keeps its tokens and the business date current. */
export function useSessionTimers() {
  const { api, isSignedIn, endSessionIfIdle, refreshAdmin } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isSignedIn) return undefined;
    const timer = setInterval(() => {
      if (endSessionIfIdle() || !isOnline || !api.isRenewalDue()) return;
      // A failed renewal is tried again at the next check.
      api.renewSession().then(refreshAdmin, () => {});
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isSignedIn, isOnline, endSessionIfIdle, refreshAdmin]);

  // Timers do not run in the background, so the idle check precedes any refetch on return.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      if (isActive && !endSessionIfIdle()) refreshAdmin();
      focusManager.setFocused(isActive);
    });
    return () => subscription.remove();
  }, [endSessionIfIdle, refreshAdmin]);
}
