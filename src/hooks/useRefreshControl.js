import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../context/ConnectivityContext';
import { useTheme } from '../context/ThemeContext';

/** Returns a scroll view's `refreshControl`, which refetches every read that is on screen. */
export function useRefreshControl() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshScreen}
      colors={[colors.primary]}
      tintColor={colors.textSecondary}
      progressBackgroundColor={colors.card}
    />
  );
}
