import { memo } from 'react';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

/** `onPress` gets `name`. Memoized, because the drawer renders again as it opens and closes. */
export const DrawerItem = memo(function DrawerItem({
  name,
  title,
  icon,
  count,
  isSelected,
  isOutlined,
  onPress,
}) {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'onBrand';

  return (
    <Touchable
      role="menuitem"
      aria-label={title}
      aria-selected={isSelected}
      accessibilityValue={count ? { text: count } : undefined}
      onPress={() => onPress(name)}
      style={[styles.item, isSelected && styles.selected, isOutlined && styles.outlined]}
    >
      <Icon source={icon} color={color} />
      <AppText variant="title" color={color} style={styles.title}>
        {title}
      </AppText>
      {count && (
        <AppText variant="badge" color="onBrand" align="center" isNumeric style={styles.count}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.onBrand },
  outlined: { borderWidth: sizes.border, borderColor: colors.brandOutline },
  title: { flex: 1 },
  count: {
    minWidth: spacing.xl,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.brandShade,
  },
}));
