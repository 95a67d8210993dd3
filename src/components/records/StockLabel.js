import { useNumberFormat } from '../../hooks/useNumberFormat';
import { AppText } from '../AppText';
import { Badge } from '../Badge';

export function StockLabel({ qtyOnHand, isShort }) {
  const { formatNumber } = useNumberFormat();
  const stockText = `${formatNumber(qtyOnHand)} in stock`;

  if (!isShort) return <AppText variant="secondary">{stockText}</AppText>;
  if (qtyOnHand === 0) return <Badge label="Out of stock" tone="red" />;
  return <Badge label={`Only ${stockText}`} tone="amber" />;
}
