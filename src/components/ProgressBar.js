import { View } from 'react-native';

import { radii, sizes } from '../constants/theme';
import { createThemedStyles, useTheme } from '../context/ThemeContext';

/** `fraction` is drawn between 0 and 1. The text beside the bar states the figure. */
export function ProgressBar({ fraction, color = 'chartGreen' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = `${Math.min(Math.max(fraction || 0, 0), 1) * 100}%`;

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: sizes.bar, borderRadius: radii.pill, backgroundColor: colors.fill },
  bar: { height: sizes.bar, borderRadius: radii.pill },
}));
