import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

// A tile with a longer value takes a whole row.
const MAX_HALF_ROW_LENGTH = 10;

/** `background` is a key of the theme's colours. */
export function FigureTile({ label, value, icon, background, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = value.length > MAX_HALF_ROW_LENGTH ? '100%' : sizes.figureTileWidth * fontScale;
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor: colors[background] }]}
    >
      <Row gap="xs" style={styles.heading}>
        <AppText variant="note" color="onBrand" style={styles.label}>
          {label}
        </AppText>
        <Icon source={icon} size="sm" color="onBrand" />
      </Row>
      <Figure value={value} color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.figureTile,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md + spacing.xxs,
    borderRadius: radii.card,
  },
  heading: { alignItems: 'flex-start' },
  label: { flex: 1 },
});
