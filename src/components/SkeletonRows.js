import { View } from 'react-native';

import { radii, shadows, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

const TITLE_WIDTHS = ['64%', '82%', '70%', '90%'];

/** Made of plain views, because it is the first frame of most screens. */
export function SkeletonRows({ rowCount = 8, hasLeading }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.card}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, index > 0 && styles.divided]}>
          {hasLeading && <View style={styles.leading} />}
          <View style={styles.text}>
            <View style={[styles.title, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
            <View style={styles.subtitle} />
          </View>
          <View style={styles.value} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const block = {
    height: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  };
  return {
    card: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
    row: {
      height: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    divided: { borderTopWidth: sizes.border, borderTopColor: colors.divider },
    leading: { ...block, width: sizes.avatar, height: sizes.avatar },
    text: { flex: 1, gap: spacing.sm },
    title: block,
    subtitle: { ...block, width: '45%' },
    value: { ...block, width: sizes.largeAvatar },
  };
});
