import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, shadows, sizes, spacing } from '../constants/theme';
import { createThemedStyles, useTheme } from '../context/ThemeContext';

const TITLE_FRACTIONS = [0.64, 0.82, 0.7, 0.9];
const SUBTITLE_FRACTION = 0.45;
const BAR_HEIGHT = spacing.md;

/** Returns the path of a rounded rectangle that is centred vertically on `middle`. */
function buildBlockPath(left, middle, width, height = BAR_HEIGHT) {
  const radius = Math.min(radii.control, height / 2);
  const arc = `a${radius},${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${left + radius},${middle - height / 2}h${innerWidth}${arc} ${radius},${radius}` +
    `v${innerHeight}${arc} ${-radius},${radius}h${-innerWidth}${arc} ${-radius},${-radius}` +
    `v${-innerHeight}${arc} ${radius},${-radius}z`
  );
}

function buildRowPath(index, width, hasLeading) {
  const top = index * sizes.row;
  const middle = top + sizes.row / 2;
  const textLeft = spacing.lg + (hasLeading ? sizes.avatar + spacing.md : 0);
  const valueLeft = width - spacing.lg - sizes.largeAvatar;
  const textWidth = valueLeft - spacing.md - textLeft;
  const titleWidth = textWidth * TITLE_FRACTIONS[index % TITLE_FRACTIONS.length];
  const lineOffset = (BAR_HEIGHT + spacing.sm) / 2;
  return [
    index > 0 ? buildBlockPath(0, top + sizes.border / 2, width, sizes.border) : '',
    hasLeading ? buildBlockPath(spacing.lg, middle, sizes.avatar, sizes.avatar) : '',
    buildBlockPath(textLeft, middle - lineOffset, titleWidth),
    buildBlockPath(textLeft, middle + lineOffset, textWidth * SUBTITLE_FRACTION),
    buildBlockPath(valueLeft, middle, sizes.largeAvatar),
  ].join('');
}

/** A single path, which mounts fast, because it is the first frame of most screens. */
export function SkeletonRows({ rowCount = 8, hasLeading }) {
  const styles = useStyles();
  const { colors } = useTheme();
  // The width of a screen's card. The path stretches to any other.
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const height = rowCount * sizes.row;
  const rowPaths = Array.from({ length: rowCount }, (_, index) =>
    buildRowPath(index, width, hasLeading),
  );

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.card}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <Path d={rowPaths.join('')} fill={colors.divider} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
}));
