import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { PeriodChip } from '../../components/PeriodChip';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { sizes, spacing } from '../../constants/theme';
import { PerformanceFigures } from './PerformanceFigures';

const skeleton = (
  <Column gap="lg">
    <SkeletonBlock width="55%" height={spacing.xxl} />
    <SkeletonBlock />
    <SkeletonBlock width="65%" />
    <SkeletonBlock height={sizes.control} />
  </Column>
);

/** `query` reads the dealer's performance in `period`. */
export function PerformanceCard({ dealer, query, period, onPeriodChange }) {
  return (
    <Card gap="xs">
      <Row isSpread isWrapping>
        <AppText variant="section" role="heading">
          Performance
        </AppText>
        <PeriodChip period={period} onChange={onPeriodChange} />
      </Row>
      {query.data ? (
        <PerformanceFigures dealer={dealer} performance={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} isCompact />
      )}
    </Card>
  );
}
