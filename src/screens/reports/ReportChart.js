import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { FIXED_SHAPE_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/**
 * Horizontal bars of `entries`, largest first. The labels are native text, because chart-kit's SVG
 * labels neither truncate a long name nor follow the phone's text size.
 */
export function ReportChart({ title, entries }) {
  const { colors } = useTheme();
  const { formatCompactMoney, formatMoney } = useNumberFormat();
  const descriptions = entries.map(({ name, value }) => `${name}, ${formatMoney(value)}`);
  const labelProps = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE };
  const labelLength = Math.max(...entries.map(({ value }) => formatCompactMoney(value).length));
  const valueWidth = labelLength * sizes.tableDigit;

  function renderEntry({ id, name, value }, index) {
    const fraction = value / entries[0].value;
    return (
      <Row key={id}>
        <AppText variant="secondary" style={styles.name} {...labelProps}>
          {name}
        </AppText>
        <Row gap="xs" style={styles.plot}>
          <View style={[styles.bar, { flex: fraction }]}>
            <Svg width="100%" height={sizes.chartBar}>
              <Rect
                width="100%"
                height={sizes.chartBar}
                rx={spacing.xs}
                fill={index === 0 ? colors.chartRed : colors.chartSlate}
              />
            </Svg>
          </View>
          <AppText variant="label" isNumeric style={{ minWidth: valueWidth }} {...labelProps}>
            {formatCompactMoney(value)}
          </AppText>
          <View style={{ flex: 1 - fraction }} />
        </Row>
      </Row>
    );
  }

  return (
    <Column
      gap="sm"
      accessible
      role="img"
      aria-label={`${title}, largest first: ${descriptions.join('; ')}`}
    >
      {entries.map(renderEntry)}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { width: sizes.chartNameColumn },
  plot: { flex: 1 },
  bar: { minWidth: spacing.xs },
});
