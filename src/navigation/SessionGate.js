import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastHost } from '../components/ToastHost';
import { useSession } from '../context/SessionContext';
import { createThemedStyles } from '../context/ThemeContext';
import { useSessionTimers } from '../hooks/useSessionTimers';
import { AdminNavigator } from './AdminNavigator';
import { AuthNavigator } from './AuthNavigator';

/**
 * Shows Sign In or the administrator's screens. When a session times out, those screens stay
 * mounted but hidden, so the same administrator finds their input again.
 */
export function SessionGate({ openSocket }) {
  const styles = useStyles();
  const { admin, cache, isSignedIn, recordActivity } = useSession();
  useSessionTimers();
  useEffect(() => Keyboard.dismiss(), [isSignedIn]);

  // A cached read that caused a crash would cause it again. Offline, the cache is all there is.
  function discardCachedReads() {
    if (onlineManager.isOnline()) cache?.queryClient.clear();
  }

  return (
    // A touch after the idle timeout is captured, so it reaches no control. TalkBack
    // activates a control with a click and no touch.
    <View
      style={styles.page}
      onStartShouldSetResponderCapture={() => !recordActivity()}
      onClickCapture={recordActivity}
    >
      <ErrorBoundary onRetry={discardCachedReads}>
        {admin && (
          <View
            key={admin.id}
            collapsable={false}
            aria-hidden={!isSignedIn}
            style={isSignedIn ? styles.page : styles.hidden}
          >
            <QueryClientProvider client={cache.queryClient}>
              <AdminNavigator openSocket={openSocket} />
            </QueryClientProvider>
          </View>
        )}
        {!isSignedIn && <AuthNavigator />}
      </ErrorBoundary>
      <ToastHost />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  // On iOS, `display: 'none'` destroys the native views, with their scroll offsets and gestures.
  hidden: Platform.select({
    ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
}));
