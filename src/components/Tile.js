import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

/** A tinted square or circle that holds an `icon` or `children`. `size` is a key of `sizes`. */
export function Tile({ icon, tone = 'grey', size = 'avatar', isRound, children }) {
  const { colors } = useTheme();
  const shape = {
    width: sizes[size],
    height: sizes[size],
    borderRadius: isRound ? radii.pill : radii.control,
    backgroundColor: colors[`${tone}Tint`],
  };
  const iconSize = { smallAvatar: 'sm', avatar: 'md', largeAvatar: 'xl' }[size];

  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {icon ? <Icon source={icon} size={iconSize} color={tone} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
