import HandCoins from 'lucide-react-native/icons/hand-coins';

import { ChipRow } from '../../components/ChipRow';
import { ListScreen } from '../../components/list/ListScreen';
import { InvoiceRow } from '../../components/records/InvoiceRow';
import { MODULES } from '../../constants/modules';
import { useFilteredList } from '../../hooks/useFilteredList';
import { InvoiceFilterFields } from './BillingFilterFields';
import {
  ALL_INVOICES_VIEW,
  buildStatusChips,
  getEmptyTitle,
  listSortedInvoices,
  UNPAID_INVOICES_VIEW,
} from './invoiceViews';
import { OutstandingCard } from './OutstandingCard';

const DEFAULT_FILTERS = { dealer: null, from: null, to: null };

/** The module opens on unpaid invoices. A link shows exactly what its params select. */
export function InvoiceListScreen({ navigation, route }) {
  const defaultView = route.params ? ALL_INVOICES_VIEW : UNPAID_INVOICES_VIEW;
  const list = useFilteredList(listSortedInvoices, DEFAULT_FILTERS, { defaultView });
  const { dealer } = list.filters;
  const summary = list.firstPage?.summary;
  const isViewEmpty = list.items?.length === 0 && !list.isFiltered;
  const openPayments = () => navigation.push('PaymentList', { dealer });

  const chips = (
    <ChipRow
      options={buildStatusChips(summary?.overdueCount)}
      values={list.filters}
      onChange={(values) => list.updateFilters({ ...ALL_INVOICES_VIEW, ...values })}
    />
  );
  const header = (summary || list.query.isLoading) && (
    <OutstandingCard summary={summary} dealer={dealer} onOpenPayments={openPayments} />
  );

  return (
    <ListScreen
      title={route.params ? 'Invoices' : MODULES.Billing.title}
      list={list}
      searchPlaceholder="Search number or dealer"
      filterFields={InvoiceFilterFields}
      // Another status may have invoices, so the chips stay while this one has none.
      segments={isViewEmpty && chips}
      chips={!isViewEmpty && chips}
      header={header}
      row={InvoiceRow}
      rowProps={{ hidesDealer: Boolean(dealer) }}
      empty={{
        icon: MODULES.Billing.icon,
        title: getEmptyTitle(list.filters),
        message: 'Fulfilling an order issues its invoice. You can also write one yourself.',
      }}
      createAction={{
        label: 'New invoice',
        onPress: () => navigation.push('InvoiceForm', { dealer }),
      }}
      menuActions={[{ label: 'Payments received', icon: HandCoins, onPress: openPayments }]}
      importResource="invoices"
      isExportable
    />
  );
}
