import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { isInvoiceUnpaid } from '../../utils/invoices';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';

export function InvoicePaymentsSection({ invoice }) {
  const [openPayment, setOpenPayment] = useState(null);
  const hasPayments = invoice.payments.length > 0;
  if (!hasPayments && !isInvoiceUnpaid(invoice)) return null;

  return (
    <Section title="Payments">
      {hasPayments ? (
        <RowCard>
          {invoice.payments.map((payment) => (
            <PaymentRow key={payment.id} item={payment} hidesInvoice onPress={setOpenPayment} />
          ))}
        </RowCard>
      ) : (
        <Card>
          <AppText color="textSecondary">No payments yet.</AppText>
        </Card>
      )}
      {openPayment && (
        <PaymentSheet payment={openPayment} hidesInvoice onClose={() => setOpenPayment(null)} />
      )}
    </Section>
  );
}
