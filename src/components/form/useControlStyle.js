import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** Returns the outlined box that inputs and pickers share. */
export function useControlStyle({ hasError, isFocused, isDisabled }) {
  const styles = useStyles();
  return [
    styles.control,
    (isFocused || hasError) && styles.emphasized,
    hasError && styles.invalid,
    isDisabled && styles.disabled,
  ];
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + sizes.border,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  emphasized: {
    paddingHorizontal: spacing.md,
    borderWidth: sizes.focusBorder,
    borderColor: colors.text,
  },
  invalid: { borderColor: colors.chartRed },
  disabled: { backgroundColor: colors.fill },
}));
