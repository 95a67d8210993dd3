import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { radii, shadows, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { hideToast } from '../utils/toasts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** A toast without an `action` lets touches through to what is beneath it. */
export function ToastBar({ icon, message, action }) {
  const styles = useStyles();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <Row gap="md" role="status" style={[styles.bar, !action && styles.passive]}>
      <Icon source={icon} color="onCharcoal" />
      <AppText color="onCharcoal" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="title" color="onCharcoalLink">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.charcoal,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md + spacing.xxs },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
}));
