import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { RecordRow } from '../../components/RecordRow';
import { useBusiness } from '../../context/SessionContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatShortDay } from '../../utils/dates';
import { getInvoiceName } from '../../utils/invoices';

/** Memoized, so that typing the amount renders only the rows whose `allocation` changes. */
export const PayableInvoiceRow = memo(function PayableInvoiceRow({
  invoice,
  allocation,
  isChecked,
  onToggle,
}) {
  const { currentDate } = useBusiness();
  const { formatMoney } = useNumberFormat();

  function renderAllocation({ amount, remainingBalance }) {
    return Number(remainingBalance) === 0 ? (
      <Badge tone="green" label="Pays in full" />
    ) : (
      <Badge tone="amber" label={`Pays ${formatMoney(amount)}`} />
    );
  }

  return (
    <RecordRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          source={isChecked ? SquareCheck : Square}
          size="lg"
          color={isChecked ? 'link' : 'textSecondary'}
        />
      }
      title={getInvoiceName(invoice)}
      subtitle={`${invoice.overdue ? 'Was due' : 'Due'} ${formatShortDay(invoice.dueDate, currentDate)}`}
      value={formatMoney(invoice.balance)}
      trailing={allocation && renderAllocation(allocation)}
      onPress={() => onToggle(invoice.id)}
    />
  );
});
