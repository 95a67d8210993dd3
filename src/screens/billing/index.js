import { DealerPaymentScreen } from './DealerPaymentScreen';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoiceFormScreen } from './InvoiceFormScreen';
import { InvoiceListScreen } from './InvoiceListScreen';
import { listSortedInvoices, UNPAID_INVOICES_VIEW } from './invoiceViews';
import { PaymentListScreen } from './PaymentListScreen';

export const billingModule = {
  drawerScreens: { Billing: InvoiceListScreen },
  stackScreens: {
    InvoiceList: InvoiceListScreen,
    InvoiceDetail: InvoiceDetailScreen,
    InvoiceForm: InvoiceFormScreen,
    PaymentList: PaymentListScreen,
    DealerPayment: DealerPaymentScreen,
  },
  listPrefetchRequests: () => [listSortedInvoices(UNPAID_INVOICES_VIEW)],
};
