import { useCallback } from 'react';

import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/form/FieldFrame';
import { NextPageStatus } from '../../components/list/NextPageStatus';
import { QueryFallback } from '../../components/QueryFallback';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useField } from '../../hooks/useField';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listSortedInvoices, UNPAID_INVOICES_VIEW } from './invoiceViews';
import { PayableInvoiceRow } from './PayableInvoiceRow';

/** The `invoiceIds` field: the dealer's unpaid invoices, each with its part of `allocations`. */
export function PayableInvoicesField({ form, dealer, allocations }) {
  const { value: invoiceIds, error, viewRef, setValue } = useField(form, 'invoiceIds');
  const { query, items } = usePagedQuery(listSortedInvoices({ ...UNPAID_INVOICES_VIEW, dealer }));
  const hasSelection = invoiceIds.length > 0;

  const toggleInvoice = useCallback(
    (invoiceId) => {
      const otherIds = invoiceIds.filter((id) => id !== invoiceId);
      setValue(invoiceIds.includes(invoiceId) ? otherIds : [...otherIds, invoiceId]);
    },
    [invoiceIds, setValue],
  );

  function describeSelection() {
    if (items?.length === 0) return `${dealer.name} has no unpaid invoices.`;
    return hasSelection
      ? 'Only the ticked invoices are paid, the oldest first.'
      : 'The oldest are paid first. Tick some to choose.';
  }

  function renderInvoice(invoice) {
    return (
      <PayableInvoiceRow
        key={invoice.id}
        invoice={invoice}
        allocation={allocations?.find(({ invoiceId }) => invoiceId === invoice.id)}
        isChecked={invoiceIds.includes(invoice.id)}
        onToggle={toggleInvoice}
      />
    );
  }

  return (
    <Section
      title="Invoices"
      action={hasSelection && { label: 'Untick all', onPress: () => setValue([]) }}
    >
      <FieldFrame ref={viewRef} error={error}>
        <AppText variant="secondary">{describeSelection()}</AppText>
      </FieldFrame>
      {items ? (
        <RowCard>{items.map(renderInvoice)}</RowCard>
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows rowCount={3} />} isCompact />
      )}
      <NextPageStatus query={query} />
    </Section>
  );
}
