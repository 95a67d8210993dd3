import { View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** The panel under the header that holds search, segments and chips. */
export function Toolbar({ children }) {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
