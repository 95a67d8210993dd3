import { View } from 'react-native';

import { LOGO_SCALE, radii } from '../constants/theme';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { Logo } from './Logo';

export function LogoTile({ size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Logo size={size * LOGO_SCALE} color={colors.primary} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.onBrand,
  },
}));
