import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../constants/theme';

/** A modal panel at the bottom of the screen, with Cancel and Done above its children. */
export function PickerModal({
  accentColor,
  surfaceColor,
  backdropColor,
  isDoneDisabled = false,
  onCancel,
  onDone,
  children,
}) {
  const insets = useSafeAreaInsets();
  const buttonProps = { textColor: accentColor, contentStyle: styles.button };

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.container, { backgroundColor: backdropColor }]}>
        <Pressable accessible={false} style={styles.container} onPress={onCancel} />
        <View
          style={[styles.panel, { backgroundColor: surfaceColor, paddingBottom: insets.bottom }]}
          onAccessibilityEscape={onCancel}
        >
          <View style={styles.toolbar}>
            <Button {...buttonProps} onPress={onCancel}>
              Cancel
            </Button>
            <Button {...buttonProps} disabled={isDoneDisabled} onPress={onDone}>
              Done
            </Button>
          </View>
          <View style={styles.content}>{children}</View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
  button: { minHeight: sizes.touchTarget },
  content: { alignItems: 'center', paddingBottom: spacing.lg },
});
