import { FieldFrame } from '../../components/form/FieldFrame';
import { useField } from '../../hooks/useField';
import { StockShortageNotice } from './StockShortageNotice';

/** Shows the line at `index` if its stock is known to be short, or the server refused it. */
export function StockShortageField({ form, line, index, onOpenStock }) {
  const { error, viewRef } = useField(form, `lines.${index}.qty`);
  if (!error && line.qty <= line.qtyOnHand) return null;

  return (
    <FieldFrame ref={viewRef}>
      <StockShortageNotice line={line} error={error} onOpenStock={onOpenStock} />
    </FieldFrame>
  );
}
