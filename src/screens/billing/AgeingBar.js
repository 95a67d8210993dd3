import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { radii, sizes, spacing, typography } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';

const AGEING_BUCKETS = [
  { field: 'notDue', label: 'Not due', color: 'chartSlate' },
  { field: 'overdue1To30', label: '1–30 days', color: 'chartAmber' },
  { field: 'overdueOver30', label: 'Over 30', color: 'chartRed' },
];

/** The outstanding total by days overdue. The legend is the bar's text summary. */
export function AgeingBar({ summary }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatWholeMoney } = useNumberFormat();

  function renderSegment({ field, color }) {
    const flexGrow = summary?.[field] / summary?.outstandingTotal;
    const style = [styles.segment, { flexGrow, backgroundColor: colors[color] }];
    return flexGrow > 0 && <View key={field} style={style} />;
  }

  return (
    <Column gap="sm">
      <View aria-hidden style={styles.track}>
        {AGEING_BUCKETS.map(renderSegment)}
      </View>
      <Row isSpread isWrapping>
        {AGEING_BUCKETS.map(({ field, label, color }) => (
          <Column key={field}>
            <Row gap="xs">
              <View style={[styles.marker, { backgroundColor: colors[color] }]} />
              <AppText variant="secondary">{label}</AppText>
            </Row>
            {summary ? (
              <AppText variant="title" isNumeric>
                {formatWholeMoney(summary[field])}
              </AppText>
            ) : (
              <SkeletonBlock height={typography.title.lineHeight} />
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: sizes.bar,
    flexDirection: 'row',
    gap: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  segment: { minWidth: spacing.xs },
  marker: { width: sizes.bar, height: sizes.bar, borderRadius: radii.pill },
}));
