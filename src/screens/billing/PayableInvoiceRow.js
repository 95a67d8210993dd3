import { memo } from 'react';

import { Badge } from '../../components/Badge';
import { CheckboxIcon } from '../../components/CheckboxIcon';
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
      leading={<CheckboxIcon isChecked={isChecked} />}
      title={getInvoiceName(invoice)}
      subtitle={`${invoice.overdue ? 'Was due' : 'Due'} ${formatShortDay(invoice.dueDate, currentDate)}`}
      value={formatMoney(invoice.balance)}
      trailing={allocation && renderAllocation(allocation)}
      onPress={() => onToggle(invoice.id)}
    />
  );
});
