import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  onAnswer,
}) {
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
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
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet },
  content: { marginTop: 0, padding: spacing.xl },
  message: { marginBottom: spacing.md },
});
