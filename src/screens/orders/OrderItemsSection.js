import { useFieldArray } from 'react-hook-form';

import { Notice } from '../../components/Notice';
import { TotalsRows } from '../../components/records/TotalsRows';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { AddProductField } from './AddProductField';
import { buildLine } from './orderFormValues';
import { OrderLineFields } from './OrderLineFields';

/** The lines of the order form. `preview` is the debounced query of their totals. */
export function OrderItemsSection({ form, dealer, preview }) {
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const productIds = lines.map(({ product }) => product.id);
  const pricedLines = new Map(preview.data?.lines.map((line) => [line.productId, line]));

  function addProduct(product) {
    const index = productIds.indexOf(product.id);
    if (index < 0) return append(buildLine(product), { shouldFocus: false });
    const qtyName = `lines.${index}.qty`;
    form.setValue(qtyName, form.getValues(qtyName) + 1, { shouldDirty: true });
  }

  function renderLine({ id, product }, index) {
    const { unitPrice, lineTotal, qty, qtyOnHand } = pricedLines.get(product.id) ?? {};
    return (
      <OrderLineFields
        key={id}
        form={form.stableForm}
        index={index}
        product={product}
        unitPrice={unitPrice}
        lineTotal={lineTotal}
        qtyOnHand={qtyOnHand}
        isShort={qty > qtyOnHand}
        onRemove={remove}
      />
    );
  }

  return (
    <Section title="Items">
      {lines.length > 0 && <RowCard>{lines.map(renderLine)}</RowCard>}
      <AddProductField form={form} dealer={dealer} selectedIds={productIds} onAdd={addProduct} />
      {preview.error && <Notice tone="amber" message={`No total yet. ${preview.error.message}`} />}
      {lines.length > 0 && (
        <RowCard>
          <TotalsRows {...preview.data} />
        </RowCard>
      )}
    </Section>
  );
}
