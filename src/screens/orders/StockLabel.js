import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useNumberFormat } from '../../hooks/useNumberFormat';

export function StockLabel({ qtyOnHand, isShort }) {
  const { formatNumber } = useNumberFormat();
  const stockText = `${formatNumber(qtyOnHand)} in stock`;

  if (!isShort) return <AppText variant="secondary">{stockText}</AppText>;
  if (qtyOnHand === 0) return <Badge label="Out of stock" tone="red" />;
  return <Badge label={`Only ${stockText}`} tone="amber" />;
}
