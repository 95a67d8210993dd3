import { OrderDetailScreen } from './OrderDetailScreen';
import { buildOrderListRequest, DEFAULT_VIEW } from './orderFilters';
import { OrderFormScreen } from './OrderFormScreen';
import { OrderListScreen } from './OrderListScreen';

export const ordersModule = {
  drawerScreens: { Orders: OrderListScreen },
  stackScreens: {
    OrderList: OrderListScreen,
    OrderDetail: OrderDetailScreen,
    OrderForm: OrderFormScreen,
  },
  listPrefetchRequests: (currentDate) =>
    [DEFAULT_VIEW, { type: 'booking' }].map((view) => buildOrderListRequest(view, currentDate)),
};
