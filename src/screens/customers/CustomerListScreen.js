import { listCustomers } from '../../api/customers';
import { ChipRow } from '../../components/ChipRow';
import { DealerFilterChip } from '../../components/list/DealerFilterChip';
import { ListScreen } from '../../components/list/ListScreen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { MODULES } from '../../constants/modules';
import { useFilteredList } from '../../hooks/useFilteredList';
import { CustomerRow } from './CustomerRow';

const DEFAULT_FILTERS = { dealer: null };

const EMPTY_STATE = {
  icon: MODULES.Customers.icon,
  title: 'No customers yet — add your first customer',
  message: 'Each customer belongs to a dealer, and their orders are kept with them.',
};

export function CustomerListScreen({ navigation }) {
  const list = useFilteredList(listCustomers, DEFAULT_FILTERS);
  const { dealer } = list.filters;

  const chips = (
    <ChipRow>
      <DealerFilterChip
        dealer={dealer}
        onChange={(selectedDealer) => list.updateFilters({ dealer: selectedDealer })}
      />
    </ChipRow>
  );

  return (
    <ListScreen
      title="Customers"
      list={list}
      searchPlaceholder="Search name, phone or email"
      chips={chips}
      row={CustomerRow}
      skeleton={<SkeletonRows hasLeading />}
      empty={EMPTY_STATE}
      createAction={{
        label: 'Add customer',
        onPress: () => navigation.push('CustomerForm', { dealer }),
      }}
      importResource="customers"
      isExportable
    />
  );
}
