import { listNotifications } from '../../api/notifications';
import { NotificationDetailScreen } from './NotificationDetailScreen';
import { NotificationFormScreen } from './NotificationFormScreen';
import { NotificationListScreen } from './NotificationListScreen';

export const notificationsModule = {
  drawerScreens: { Notifications: NotificationListScreen },
  stackScreens: {
    NotificationDetail: NotificationDetailScreen,
    NotificationForm: NotificationFormScreen,
  },
  listPrefetchRequests: () => [listNotifications()],
};
