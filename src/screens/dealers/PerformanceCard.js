import { getDealerPerformance } from '../../api/dealers';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { PeriodChip } from '../../components/PeriodChip';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { sizes, spacing } from '../../constants/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { PerformanceFigures } from './PerformanceFigures';

const skeleton = (
  <Column gap="lg">
    <SkeletonBlock width="55%" height={spacing.xxl} />
    <SkeletonBlock />
    <SkeletonBlock width="65%" />
    <SkeletonBlock height={sizes.control} />
  </Column>
);

export function PerformanceCard({ dealer, period, onPeriodChange }) {
  const query = useApiQuery(getDealerPerformance(dealer.id, period));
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
