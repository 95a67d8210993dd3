import { Avatar } from '../../components/Avatar';
import { StatusBadge } from '../../components/StatusBadge';
import { Tile } from '../../components/Tile';
import { MODULES } from '../../constants/modules';
import { getInvoiceName, isInvoiceUnpaid } from '../../utils/invoices';
import { joinDetails } from '../../utils/text';

/**
 * The groups of GET /search, in display order. `describeMatch(match, formatMoney)` returns the
 * props of a RecordRow; `listParams` are the filters under which the group's list hides no match.
 */
export const RESULT_GROUPS = [
  {
    key: 'dealers',
    title: 'Dealers',
    recordType: 'dealer',
    describeMatch: ({ name, code, city, status }) => ({
      leading: <Avatar name={name} isMuted={status === 'suspended'} />,
      title: name,
      subtitle: joinDetails(code, city),
      trailing: <StatusBadge status={status} />,
    }),
  },
  {
    key: 'products',
    title: 'Products',
    recordType: 'product',
    describeMatch: ({ name, sku, brandName, unitPrice, active }, formatMoney) => ({
      leading: <Tile icon={MODULES.Products.icon} />,
      title: name,
      subtitle: joinDetails(sku, brandName),
      value: formatMoney(unitPrice),
      trailing: !active && <StatusBadge status="inactive" />,
    }),
  },
  {
    key: 'customers',
    title: 'Customers',
    recordType: 'customer',
    describeMatch: ({ name, phone, dealerName }) => ({
      leading: <Avatar name={name} isRound />,
      title: name,
      subtitle: joinDetails(phone, dealerName),
    }),
  },
  {
    key: 'orders',
    title: 'Orders & Bookings',
    recordType: 'order',
    listParams: { type: null },
    describeMatch: ({ number, customerName, dealerName, total, status }, formatMoney) => ({
      title: number,
      subtitle: joinDetails(customerName, dealerName),
      value: formatMoney(total),
      trailing: <StatusBadge status={status} />,
    }),
  },
  {
    key: 'invoices',
    title: 'Invoices',
    recordType: 'invoice',
    describeMatch: (invoice, formatMoney) => ({
      title: getInvoiceName(invoice),
      subtitle: invoice.dealerName,
      value: formatMoney(isInvoiceUnpaid(invoice) ? invoice.balance : invoice.amount),
      trailing: <StatusBadge status={invoice.status} />,
    }),
  },
];
