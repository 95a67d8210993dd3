import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';

/** A scrolling column of cards, with pull to refresh. */
export function ScrollBody({ children }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();

  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
