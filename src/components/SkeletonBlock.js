import { View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** The placeholder of a line of text or, with `height`, of a larger element. */
export function SkeletonBlock({ width = '100%', height = spacing.md }) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.control, backgroundColor: colors.divider }} />
  );
}
