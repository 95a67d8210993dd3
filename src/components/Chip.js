import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable } from 'react-native';

import { opacities, radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** `hasMenu` marks a chip that opens a list of choices. */
export function Chip({ label, isSelected = false, hasMenu, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onSelectedChip' : 'textSecondary';

  return (
    <Pressable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon source={ChevronDown} size="xs" color={color} />}
      </Row>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.dimmed },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    maxWidth: sizes.actionWidth,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.selectedChip },
  label: { flexShrink: 1 },
}));
