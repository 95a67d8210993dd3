import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { Overlay } from './overlay/Overlay';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  onAnswer,
}) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // With large text, the content scrolls rather than pushing the buttons off the screen.
  const maxHeight = height - insets.top - insets.bottom - 2 * sizes.touchTarget;

  return (
    <Overlay>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} style={[styles.scrollView, { maxHeight }]}>
          <Column gap="sm" role="alertdialog" aria-label={title} style={styles.content}>
            <AppText variant="header" role="heading">
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
            <Button label={confirmLabel} onPress={() => onAnswer(true)} />
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
          </Column>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet },
  scrollView: { marginTop: 0 },
  content: { padding: spacing.xl },
  message: { marginBottom: spacing.md },
});
