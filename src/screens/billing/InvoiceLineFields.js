import { memo } from 'react';

import { AmountField } from '../../components/form/AmountField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormSection } from '../../components/form/FormSection';
import { QuantityField } from '../../components/form/QuantityField';
import { TextField } from '../../components/form/TextField';
import { KeyValueRow } from '../../components/KeyValueRow';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** Memoized, so that typing in one line renders no other. `onRemove` gets `index`. */
export const InvoiceLineFields = memo(function InvoiceLineFields({
  form,
  index,
  lineTotal,
  onRemove,
}) {
  const { formatMoney } = useNumberFormat();
  const path = `lines.${index}`;
  const removeAction = onRemove && {
    label: 'Remove',
    'aria-label': `Remove line ${index + 1}`,
    onPress: () => onRemove(index),
  };

  return (
    <FormSection title={`Line ${index + 1}`} action={removeAction}>
      <TextField form={form} name={`${path}.description`} label="Description" />
      <FieldRow>
        <AmountField form={form} name={`${path}.unitPrice`} label="Unit price" />
        <AmountField
          form={form}
          name={`${path}.taxRatePct`}
          label="Tax rate"
          unit="%"
          placeholder="0"
        />
      </FieldRow>
      <QuantityField form={form} name={`${path}.qty`} label="Quantity" minimum={1} />
      <KeyValueRow label="Line total" value={lineTotal ? formatMoney(lineTotal) : '—'} isNumeric />
    </FormSection>
  );
});
