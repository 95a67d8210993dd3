import { listNotifications } from '../../api/notifications';
import { ChipRow } from '../../components/ChipRow';
import { ListScreen } from '../../components/list/ListScreen';
import { MODULES } from '../../constants/modules';
import { STATUSES } from '../../constants/statuses';
import { useFilteredList } from '../../hooks/useFilteredList';
import { DELIVERY_NOTE } from './descriptions';
import { NotificationRow } from './NotificationRow';

const DEFAULT_FILTERS = { status: null };

const STATUS_CHIPS = [
  { label: 'All', values: DEFAULT_FILTERS },
  ...['sent', 'scheduled', 'failed', 'cancelled'].map((status) => ({
    label: STATUSES[status].label,
    values: { status },
  })),
];

const EMPTY_STATE = {
  icon: MODULES.Notifications.icon,
  title: 'No notifications yet — send your first one',
  message: DELIVERY_NOTE,
};

export function NotificationListScreen({ navigation }) {
  const list = useFilteredList(listNotifications, DEFAULT_FILTERS);

  return (
    <ListScreen
      title="Notifications"
      list={list}
      searchPlaceholder="Search notifications"
      chips={<ChipRow options={STATUS_CHIPS} values={list.filters} onChange={list.updateFilters} />}
      row={NotificationRow}
      empty={EMPTY_STATE}
      createAction={{
        label: 'New notification',
        onPress: () => navigation.navigate('NotificationForm'),
      }}
    />
  );
}
