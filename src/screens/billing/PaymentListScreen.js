import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';

import { listPayments } from '../../api/billing';
import { ChipRow } from '../../components/ChipRow';
import { ListScreen } from '../../components/list/ListScreen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useFilteredList } from '../../hooks/useFilteredList';
import { PaymentFilterFields } from './BillingFilterFields';
import { PAYMENT_METHODS } from './paymentMethods';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';

const DEFAULT_FILTERS = { dealer: null, method: null, from: null, to: null };

const METHOD_CHIPS = [
  { label: 'All', values: { method: null } },
  ...PAYMENT_METHODS.map(({ label, value }) => ({ label, values: { method: [value] } })),
];

const EMPTY_STATE = {
  icon: HandCoins,
  title: 'No payments yet',
  message: 'Every payment that you record against an invoice is listed here.',
};

export function PaymentListScreen({ navigation }) {
  const list = useFilteredList(listPayments, DEFAULT_FILTERS, { chipFilterName: 'method' });
  const [openPayment, setOpenPayment] = useState(null);
  const { dealer } = list.filters;

  return (
    <ListScreen
      title={dealer ? `Payments from ${dealer.name}` : 'Payments'}
      list={list}
      searchPlaceholder="Search payments"
      filterFields={PaymentFilterFields}
      chips={<ChipRow options={METHOD_CHIPS} values={list.filters} onChange={list.updateFilters} />}
      row={PaymentRow}
      rowProps={{ onPress: setOpenPayment }}
      getSectionDay={(payment) => payment.paidOn}
      skeleton={<SkeletonRows hasLeading />}
      empty={EMPTY_STATE}
      createAction={{
        label: 'Record payment',
        onPress: () => navigation.push('DealerPayment', { dealer }),
      }}
      isExportable
    >
      {openPayment && <PaymentSheet payment={openPayment} onClose={() => setOpenPayment(null)} />}
    </ListScreen>
  );
}
