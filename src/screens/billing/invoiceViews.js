import { listInvoices } from '../../api/billing';
import { UNPAID_STATUSES } from '../../utils/invoices';

export const ALL_INVOICES_VIEW = { status: null, overdue: null, sort: null };
export const UNPAID_INVOICES_VIEW = { ...ALL_INVOICES_VIEW, status: UNPAID_STATUSES };

const hasUnpaidStatus = ({ status }) => status?.every((name) => UNPAID_STATUSES.includes(name));

/** Without an explicit `sort`, debts are listed oldest first and other invoices newest first. */
export function listSortedInvoices(filters) {
  const defaultSort = filters.overdue || hasUnpaidStatus(filters) ? 'dueDate' : '-issueDate';
  return listInvoices({ ...filters, sort: filters.sort ?? defaultSort });
}

export const buildStatusChips = (overdueCount) => [
  { label: 'All', values: { status: null, overdue: null } },
  { label: 'Unpaid', values: { status: UNPAID_STATUSES, overdue: null } },
  { label: 'Overdue', count: overdueCount, values: { overdue: true } },
  { label: 'Paid', values: { status: ['paid'] } },
  { label: 'Draft', values: { status: ['draft'] } },
  { label: 'Void', values: { status: ['void'] } },
];

export function getEmptyTitle(filters) {
  if (filters.overdue) return 'Nothing is overdue';
  if (hasUnpaidStatus(filters)) return 'No unpaid invoices';
  return filters.status ? `No ${filters.status[0]} invoices` : 'No invoices yet';
}
