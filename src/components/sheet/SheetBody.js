import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';

export function SheetBody({ scrollRef, contentRef, onLayout, children }) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView ref={scrollRef} onLayout={onLayout} keyboardShouldPersistTaps="handled">
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
