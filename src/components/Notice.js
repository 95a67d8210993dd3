import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextLink } from './TextLink';

/** A tinted line of information. `action` holds the props of a TextLink. */
export function Notice({ message, tone = 'red', icon = CircleAlert, action }) {
  const { colors } = useTheme();
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon source={icon} size="sm" color={tone} />
      <AppText variant="note" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, padding: spacing.md, borderRadius: radii.control },
  message: { flex: 1 },
});
