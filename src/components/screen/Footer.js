import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** The bar of a screen's primary action. It stays above the home bar and the keyboard. */
export function Footer({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
