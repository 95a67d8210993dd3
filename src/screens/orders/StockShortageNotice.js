import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Notice } from '../../components/Notice';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** Names a short `line` and links to the dealer's stock of it. `error` is the server's refusal. */
export function StockShortageNotice({ line, error, onOpenStock }) {
  const { formatNumber } = useNumberFormat();
  const shortage = `${formatNumber(line.qty)} needed, ${formatNumber(line.qtyOnHand)} in stock`;

  return (
    <Notice
      tone={error ? 'red' : 'amber'}
      icon={TriangleAlert}
      message={`${line.productName} — ${error ?? shortage}`}
      action={{
        label: 'Restock',
        'aria-label': `Restock ${line.productName}`,
        onPress: () => onOpenStock(line),
      }}
    />
  );
}
