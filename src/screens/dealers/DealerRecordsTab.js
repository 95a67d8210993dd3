import { listActivity } from '../../api/activity';
import { listInvoices } from '../../api/billing';
import { listInventory } from '../../api/inventory';
import { PagedList } from '../../components/list/PagedList';
import { ActivityRow } from '../../components/records/ActivityRow';
import { InventoryRow } from '../../components/records/InventoryRow';
import { InventoryTableHeader } from '../../components/records/InventoryTableHeader';
import { InvoiceRow } from '../../components/records/InvoiceRow';
import { StateMessage } from '../../components/StateMessage';
import { MODULES } from '../../constants/modules';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const LISTS_BY_TAB = {
  Activity: {
    buildRequest: listActivity,
    row: ActivityRow,
    empty: {
      icon: MODULES.Activity.icon,
      title: 'No activity yet',
      message: 'Orders, stock changes and payments appear here as they happen.',
    },
  },
  Inventory: {
    buildRequest: listInventory,
    row: InventoryRow,
    tableHeader: <InventoryTableHeader hidesDealer />,
    empty: {
      icon: MODULES.Inventory.icon,
      title: 'No stock yet',
      message: 'Add the products that this dealer sells, so that their orders can be fulfilled.',
    },
  },
  Invoices: {
    buildRequest: listInvoices,
    row: InvoiceRow,
    empty: {
      icon: MODULES.Billing.icon,
      title: 'No invoices yet',
      message: 'An invoice is issued each time one of this dealer’s orders is fulfilled.',
    },
  },
};

export function DealerRecordsTab({ tab, dealer, header }) {
  const { buildRequest, row, tableHeader, empty } = LISTS_BY_TAB[tab];
  const list = usePagedQuery(buildRequest({ dealer }));

  return (
    <PagedList
      list={list}
      header={header}
      tableHeader={tableHeader}
      row={row}
      rowProps={{ hidesDealer: true }}
      emptyState={<StateMessage {...empty} isCompact />}
    />
  );
}
