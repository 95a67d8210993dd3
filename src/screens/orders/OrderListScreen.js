import ListFilter from 'lucide-react-native/icons/list-filter';

import { ChipRow } from '../../components/ChipRow';
import { ListScreen } from '../../components/list/ListScreen';
import { Notice } from '../../components/Notice';
import { OrderRow } from '../../components/records/OrderRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MODULES } from '../../constants/modules';
import { useBusiness } from '../../context/SessionContext';
import { useFilteredList } from '../../hooks/useFilteredList';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../utils/text';
import { DueBookingsNotice } from './DueBookingsNotice';
import { OrderFilterFields } from './OrderFilterFields';
import {
  buildDueBookingsRequest,
  buildOrderListRequest,
  DATE_FIELDS,
  DEFAULT_FILTERS,
  DEFAULT_VIEW,
  describeFilters,
  getDateField,
  listStatusChips,
} from './orderFilters';

const TYPE_SEGMENTS = [
  { value: 'order', label: 'Orders' },
  { value: 'booking', label: 'Bookings' },
];
const SEGMENTS_WITH_BOTH = [{ value: null, label: 'Both' }, ...TYPE_SEGMENTS];

const EMPTY_MESSAGES = {
  order: 'Fulfilling an order moves the stock and invoices the dealer.',
  booking: 'A booking is an order for a chosen day.',
};

export function OrderListScreen({ navigation, route }) {
  const { currentDate } = useBusiness();
  const buildRequest = (filters) => buildOrderListRequest(filters, currentDate);
  const list = useFilteredList(buildRequest, DEFAULT_FILTERS, { defaultView: DEFAULT_VIEW });
  const { type, dealer, customer, dateField } = list.filters;
  const dueList = usePagedQuery(buildDueBookingsRequest(currentDate));
  const showsDueNotice = type === 'booking' && !list.isFiltered && dueList.items?.length > 0;
  const filterPhrases = describeFilters(list.filters);
  const { dayKey } = DATE_FIELDS[getDateField(list.filters)];
  const newType = type ?? 'order';

  // Only bookings have a booking date, so the filters on it do not carry over.
  const selectType = (selectedType) =>
    list.updateFilters({
      type: selectedType,
      isDue: false,
      dateField: dateField === 'bookingDate' ? null : dateField,
    });

  const segments = (
    <SegmentedControl
      label="Type"
      options={route.params?.type === null ? SEGMENTS_WITH_BOTH : TYPE_SEGMENTS}
      value={type}
      onChange={selectType}
    />
  );
  const chips = (
    <>
      <ChipRow
        options={listStatusChips(type)}
        values={list.filters}
        onChange={list.updateFilters}
      />
      {filterPhrases.length > 0 && (
        <Notice
          tone="blue"
          icon={ListFilter}
          message={joinDetails(...filterPhrases)}
          action={{ label: 'Clear', onPress: list.clearFilters }}
        />
      )}
    </>
  );
  const dueNotice = showsDueNotice && (
    <DueBookingsNotice dueList={dueList} onShow={() => list.updateFilters({ isDue: true })} />
  );

  return (
    <ListScreen
      title={MODULES.Orders.title}
      list={{ ...list, sheetFilterCount: filterPhrases.length }}
      segments={segments}
      searchPlaceholder="Search number or name"
      filterFields={OrderFilterFields}
      chips={chips}
      header={dueNotice}
      row={OrderRow}
      rowProps={{ isUnderBookingDate: dayKey === 'bookingDate' }}
      getSectionDay={(order) => order[dayKey]}
      empty={{
        icon: MODULES.Orders.icon,
        title: `No ${newType}s yet — add your first ${newType}`,
        message: EMPTY_MESSAGES[newType],
      }}
      createAction={{
        label: `New ${newType}`,
        onPress: () => navigation.push('OrderForm', { type: newType, dealer, customer }),
      }}
      isExportable
    />
  );
}
