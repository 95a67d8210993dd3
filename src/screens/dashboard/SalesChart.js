import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { AppText } from '../../components/AppText';
import { fonts, opacities, sizes, spacing, typography } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatShortDay } from '../../utils/dates';

// The chart pads its own edges, so it extends into the card's padding.
const OVERHANG = spacing.sm;
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.lg - OVERHANG);

const buildChartTheme = (colors) => ({
  background: colors.transparent,
  plotBackground: colors.transparent,
  grid: colors.divider,
  axis: colors.divider,
  text: colors.textSecondary,
  mutedText: colors.textSecondary,
  series: [colors.chartRed],
  typography: { fontFamily: fonts.regular, axisLabelSize: typography.caption.fontSize },
});

function summarizeSales(points, formatMoney) {
  const best = points.reduce((left, right) => (right.total > left.total ? right : left));
  const describePoint = ({ date, total }) => `${formatMoney(total)} on ${formatShortDay(date)}`;
  return `Daily sales for the last ${points.length} days. Highest: ${describePoint(best)}. Latest: ${describePoint(points.at(-1))}.`;
}

export function SalesChart({ dailySales }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { formatCompactMoney, formatWholeMoney } = useNumberFormat();
  const points = dailySales.map(({ date, total }) => ({ date, total: Number(total) }));
  const lastIndex = points.length - 1;
  const labelledIndexes = [0, Math.floor(lastIndex / 2), lastIndex];

  if (points.every(({ total }) => total === 0)) {
    return (
      <AppText variant="secondary" style={styles.hint}>
        No sales in the last {points.length} days. An order counts once it is fulfilled.
      </AppText>
    );
  }

  return (
    <View style={styles.chart}>
      <LineChart
        data={points}
        xKey="date"
        series={[{ yKey: 'total', strokeWidth: sizes.chartLine }]}
        width={width - HORIZONTAL_INSET}
        height={sizes.salesChart}
        theme={buildChartTheme(colors)}
        curve="monotone"
        area
        areaFill={{ fromOpacity: opacities.chartArea, toOpacity: 0 }}
        showDots={false}
        selectedIndex={lastIndex}
        activeDot={{ radius: sizes.chartDot, fill: colors.chartRed, stroke: colors.card }}
        showHorizontalGridLines
        legend={false}
        labelStrategy="show"
        formatXLabel={(day, index) => (labelledIndexes.includes(index) ? formatShortDay(day) : '')}
        formatYLabel={formatCompactMoney}
        accessibilityLabel={summarizeSales(points, formatWholeMoney)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -OVERHANG },
  hint: { paddingBottom: spacing.sm },
});
