import { StyleSheet } from 'react-native';

import { opacities, radii, sizes } from '../constants/theme';
import { useIsOnline } from '../context/ConnectivityContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color,
  size,
  isDisabled,
  needsConnection,
  onPress,
  style,
}) {
  const isOnline = useIsOnline();
  const isUnavailable = Boolean(isDisabled || (needsConnection && !isOnline));

  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable}
      onPress={onPress}
      style={[styles.button, isUnavailable && styles.disabled, style]}
    >
      <Icon source={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.dimmed },
});
