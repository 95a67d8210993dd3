import { useState } from 'react';

import { getDealer, getDealerPerformance } from '../../api/dealers';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { useBusiness } from '../../context/SessionContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { getCurrentMonth } from '../../utils/periods';
import { DealerDetail } from './DealerDetail';
import { PerformanceCard } from './PerformanceCard';

export function DealerDetailScreen({ route }) {
  const { dealerId } = route.params;
  const { currentDate } = useBusiness();
  const [period, setPeriod] = useState(() => getCurrentMonth(currentDate));
  const query = useApiQuery(getDealer(dealerId));
  // Read here, not in its card, so that both requests are sent together.
  const performanceQuery = useApiQuery(getDealerPerformance(dealerId, period));

  if (!query.data) return <DetailScreen title="Dealer" query={query} />;
  return (
    <DealerDetail
      query={query}
      performanceCard={
        <PerformanceCard
          dealer={query.data}
          query={performanceQuery}
          period={period}
          onPeriodChange={setPeriod}
        />
      }
    />
  );
}
