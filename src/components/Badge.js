import { StyleSheet } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** `tone` is green, amber, blue, red or grey. */
export function Badge({ label, tone, icon }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon source={icon} size="xs" color={tone} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
