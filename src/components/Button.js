import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { OFFLINE_WRITE_MESSAGE } from '../constants/messages';
import { iconSizes, radii, sizes, spacing } from '../constants/theme';
import { useIsOnline } from '../context/ConnectivityContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onBrand' },
  secondary: { background: 'fill', foreground: 'text' },
  tinted: { background: 'linkTint', foreground: 'link' },
  text: { foreground: 'link' },
};
const DISABLED_VARIANT = { background: 'disabledFill', foreground: 'textSecondary' };
const DISABLED_TEXT_VARIANT = { foreground: 'textSecondary' };

/** Every button that writes, or opens a form that does, sets `needsConnection`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  needsConnection,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isBlockedOffline = !useIsOnline() && Boolean(needsConnection);
  const isUnavailable = isDisabled || isBlockedOffline;
  const disabledVariant = variant === 'text' ? DISABLED_TEXT_VARIANT : DISABLED_VARIANT;
  const { background, foreground } = isUnavailable ? disabledVariant : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={isBlockedOffline ? OFFLINE_WRITE_MESSAGE : undefined}
      disabled={Boolean(isUnavailable || isLoading)}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator size={iconSizes.md} color={colors[foreground]} />}
      {icon && !isLoading && (
        <Icon source={icon} size={isCompact ? 'sm' : 'md'} color={foreground} />
      )}
      {label !== '' && (
        <AppText
          variant={isCompact ? 'title' : 'button'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
