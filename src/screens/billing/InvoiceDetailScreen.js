import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { getInvoice } from '../../api/billing';
import { Button } from '../../components/Button';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { HeaderMenu } from '../../components/screen/HeaderMenu';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { getInvoiceName, isInvoiceUnpaid } from '../../utils/invoices';
import { showErrorToast } from '../../utils/toasts';
import { DraftActions } from './DraftActions';
import { formatInvoiceText } from './formatInvoiceText';
import { InvoiceBalanceCard } from './InvoiceBalanceCard';
import { InvoiceLinesSection } from './InvoiceLinesSection';
import { InvoicePaymentsSection } from './InvoicePaymentsSection';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { VoidInvoiceSheet } from './VoidInvoiceSheet';

export function InvoiceDetailScreen({ route }) {
  const { shareText } = useDeviceServices();
  const numberFormat = useNumberFormat();
  const query = useApiQuery(getInvoice(route.params.invoiceId));
  const [openSheet, setOpenSheet] = useState(null);
  const invoice = query.data;
  const title = invoice ? getInvoiceName(invoice) : 'Invoice';
  const closeSheet = () => setOpenSheet(null);

  async function shareInvoice() {
    try {
      await shareText(formatInvoiceText(invoice, numberFormat));
    } catch {
      showErrorToast('The invoice could not be shared.');
    }
  }

  function renderMenu() {
    const canVoid = invoice.status !== 'void' && Number(invoice.paidAmount) === 0;
    const actions = [
      { label: 'Share as text', icon: Share, onPress: shareInvoice },
      canVoid && {
        label: 'Void invoice',
        icon: Ban,
        tone: 'red',
        needsConnection: true,
        onPress: () => setOpenSheet('void'),
      },
    ];
    return <HeaderMenu title={title} actions={actions} />;
  }

  function renderFooter() {
    if (invoice.status === 'draft') return <DraftActions invoice={invoice} />;
    if (!isInvoiceUnpaid(invoice)) return null;
    return (
      <Button
        label="Record payment"
        icon={Banknote}
        needsConnection
        onPress={() => setOpenSheet('payment')}
      />
    );
  }

  return (
    <DetailScreen
      title={title}
      query={query}
      headerActions={invoice && renderMenu()}
      footer={invoice && renderFooter()}
    >
      {() => (
        <>
          <InvoiceBalanceCard invoice={invoice} />
          <InvoiceLinesSection invoice={invoice} />
          <InvoicePaymentsSection invoice={invoice} />
          {openSheet === 'payment' && <RecordPaymentSheet invoice={invoice} onClose={closeSheet} />}
          {openSheet === 'void' && <VoidInvoiceSheet invoice={invoice} onClose={closeSheet} />}
        </>
      )}
    </DetailScreen>
  );
}
