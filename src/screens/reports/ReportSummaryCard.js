import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { sizes, spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatDay, formatDayRange } from '../../utils/dates';
import { ReportChart } from './ReportChart';

const SKELETON_BAR_WIDTHS = ['100%', '88%', '76%', '64%', '52%'];

const skeleton = (
  <Column gap="sm">
    <SkeletonBlock width="60%" height={spacing.xxl} />
    {SKELETON_BAR_WIDTHS.map((width) => (
      <SkeletonBlock key={width} width={width} height={sizes.chartBar} />
    ))}
  </Column>
);

export function ReportSummaryCard({ report, onChooseDealer }) {
  const { formatMoney } = useNumberFormat();
  const { definition, period, dealer, summary, list } = report;
  const dates = definition.isSnapshot
    ? `As of ${formatDay(period.to)}`
    : formatDayRange(period.from, period.to);

  return (
    <Card gap="sm" style={styles.card}>
      <View>
        <Row isSpread isWrapping style={styles.caption}>
          <AppText variant="secondary">{dates}</AppText>
          <Chip
            label={dealer?.name ?? 'All dealers'}
            isSelected={Boolean(dealer)}
            hasMenu
            onPress={onChooseDealer}
          />
        </Row>
        {summary && (
          <Figure
            variant="headline"
            value={formatMoney(summary.totals[definition.mainColumn.field])}
          />
        )}
      </View>
      {!summary && list.query.isFetching && skeleton}
      {summary?.chart.length > 0 && (
        <ReportChart title={definition.label} entries={summary.chart} />
      )}
      <AppText variant="caption">{definition.note}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm }, caption: { rowGap: 0 } });
