import { View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

/** The placeholder of a line of text or, with `height`, of a larger element. */
export function SkeletonBlock({ width = '100%', height = spacing.md }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radii.control, backgroundColor: colors.divider },
}));
