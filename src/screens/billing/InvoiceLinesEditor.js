import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';

import { previewInvoice } from '../../api/billing';
import { Button } from '../../components/Button';
import { TotalsRows } from '../../components/records/TotalsRows';
import { RowCard } from '../../components/RowCard';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { buildPreviewLine, createLine } from './invoiceFormValues';
import { InvoiceLineFields } from './InvoiceLineFields';

export function InvoiceLinesEditor({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const lines = useWatch({ control: form.control, name: 'lines' });
  const { data: totals } = useDebouncedQuery(
    lines.every(({ qty }) => qty) && previewInvoice(lines.map(buildPreviewLine)),
  );

  return (
    <>
      {fields.map(({ id }, index) => (
        <InvoiceLineFields
          key={id}
          form={form.stableForm}
          index={index}
          lineTotal={totals?.lineTotals[index]}
          onRemove={fields.length > 1 ? remove : undefined}
        />
      ))}
      <Button
        label="Add line"
        icon={Plus}
        variant="tinted"
        onPress={() => append(createLine(lines.at(-1).taxRatePct), { shouldFocus: false })}
      />
      <RowCard>
        <TotalsRows {...totals} />
      </RowCard>
    </>
  );
}
