import { listDealers } from '../../api/dealers';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { ListScreen } from '../../components/list/ListScreen';
import { Row } from '../../components/Row';
import { SkeletonRows } from '../../components/SkeletonRows';
import { MODULES } from '../../constants/modules';
import { useFilteredList } from '../../hooks/useFilteredList';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { DealerFilterFields } from './DealerFilterFields';
import { DealerRow } from './DealerRow';
import { DEALER_SORTS } from './dealerSorts';

const DEFAULT_FILTERS = { status: null, region: null, overCreditLimit: null };
export const DEFAULT_VIEW = { sort: '-monthSales' };

const EMPTY_STATE = {
  icon: MODULES.Dealers.icon,
  title: 'No dealers yet — add your first dealer',
  message: 'Each dealer gets their own stock, customers and invoices.',
};

export function DealerListScreen({ navigation }) {
  const { formatCount } = useNumberFormat();
  const list = useFilteredList(listDealers, DEFAULT_FILTERS, {
    defaultView: DEFAULT_VIEW,
    chipFilterName: 'status',
  });
  const { status, sort } = list.filters;
  const counts = list.firstPage?.counts;

  const statusChips = [
    { label: 'All', count: counts?.all, values: { status: null } },
    { label: 'Active', count: counts?.active, values: { status: 'active' } },
    { label: 'Suspended', count: counts?.suspended, values: { status: 'suspended' } },
  ];
  const caption = list.items?.length > 0 && (
    <Row isSpread isWrapping>
      <AppText variant="secondary">{formatCount(counts[status ?? 'all'], 'dealer')}</AppText>
      <AppText variant="secondary">
        {DEALER_SORTS.find(({ value }) => value === sort).label} {sort.startsWith('-') ? '↓' : '↑'}
      </AppText>
    </Row>
  );

  return (
    <ListScreen
      title="Dealers"
      list={list}
      searchPlaceholder="Search name or code"
      filterFields={DealerFilterFields}
      chips={<ChipRow options={statusChips} values={list.filters} onChange={list.updateFilters} />}
      header={caption}
      row={DealerRow}
      rowProps={{ showsBalance: sort === '-unpaidBalance' }}
      skeleton={<SkeletonRows hasLeading />}
      empty={EMPTY_STATE}
      createAction={{ label: 'Add dealer', onPress: () => navigation.navigate('DealerForm') }}
      importResource="dealers"
      isExportable
    />
  );
}
