import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

/** A field's label, hint and error around its control. */
export function FieldFrame({ ref, label, hint, error, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label && (
        <Row isSpread isWrapping gap="xs" style={styles.heading}>
          <AppText variant="label">{label}</AppText>
          {typeof hint === 'string' ? <AppText variant="secondary">{hint}</AppText> : hint}
        </Row>
      )}
      {children}
      {error && (
        <Row gap="xs" role="alert">
          <Icon source={CircleAlert} size="sm" color="link" />
          <AppText variant="note" color="link" style={styles.error}>
            {error}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs + spacing.xxs },
  // As tall as a TextLink hint, so that fields side by side stay level.
  heading: { minHeight: typography.title.lineHeight },
  error: { flex: 1 },
});
