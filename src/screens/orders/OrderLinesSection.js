import { LineRow } from '../../components/records/LineRow';
import { StockLabel } from '../../components/records/StockLabel';
import { TotalsRows } from '../../components/records/TotalsRows';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { OPEN_ORDER_STATUSES } from '../../constants/orders';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { StockShortageNotice } from './StockShortageNotice';
import { useOpenStock } from './useOpenStock';

export function OrderLinesSection({ order }) {
  const { formatCount } = useNumberFormat();
  const openStock = useOpenStock(order);
  const isOpen = OPEN_ORDER_STATUSES.includes(order.status);
  const isShort = (line) => isOpen && line.qty > line.qtyOnHand;

  return (
    <Section title={formatCount(order.lines.length, 'item')}>
      {order.lines.filter(isShort).map((line) => (
        <StockShortageNotice key={line.productId} line={line} onOpenStock={openStock} />
      ))}
      <RowCard>
        {order.lines.map((line) => (
          <LineRow
            key={line.productId}
            {...line}
            title={line.productName}
            trailing={isOpen && <StockLabel qtyOnHand={line.qtyOnHand} isShort={isShort(line)} />}
          />
        ))}
        <TotalsRows {...order} />
      </RowCard>
    </Section>
  );
}
