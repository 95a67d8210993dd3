import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatLinePrice } from '../../utils/invoices';
import { RecordRow } from '../RecordRow';

/** A line of an order or an invoice. `lineTotal` includes tax. */
export function LineRow({ title, qty, unitPrice, taxRatePct, lineTotal, trailing }) {
  const numberFormat = useNumberFormat();
  return (
    <RecordRow
      title={title}
      subtitle={formatLinePrice({ qty, unitPrice, taxRatePct }, numberFormat)}
      value={numberFormat.formatMoney(lineTotal)}
      trailing={trailing}
      lineCount={3}
    />
  );
}
