import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatShortDay, parseDay } from '../../utils/dates';

/** The change in sales against the same days of the previous month. */
export function SalesChangeRow({ dashboard }) {
  const { formatPercentage } = useNumberFormat();
  const { previousMonthFrom: from, previousMonthTo: to } = dashboard;
  const changePct = Number(dashboard.monthSalesChangePct);
  const isDown = changePct < 0;
  const rangeEnd = from === to ? '' : `–${parseDay(to).getDate()}`;

  return (
    <Row isWrapping>
      <Badge
        label={`${isDown ? '−' : '+'}${formatPercentage(Math.abs(changePct).toFixed(1))}`}
        tone={isDown ? 'red' : 'green'}
        icon={isDown ? TrendingDown : TrendingUp}
      />
      <AppText variant="secondary">{`vs ${formatShortDay(from)}${rangeEnd}`}</AppText>
    </Row>
  );
}
