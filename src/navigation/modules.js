import { activityModule } from '../screens/activity';
import { billingModule } from '../screens/billing';
import { csvImportModule } from '../screens/csvImport';
import { customersModule } from '../screens/customers';
import { dashboardModule } from '../screens/dashboard';
import { dealersModule } from '../screens/dealers';
import { inventoryModule } from '../screens/inventory';
import { notificationsModule } from '../screens/notifications';
import { ordersModule } from '../screens/orders';
import { productsModule } from '../screens/products';
import { reportsModule } from '../screens/reports';
import { searchModule } from '../screens/search';
import { settingsModule } from '../screens/settings';

/**
 * Each module declares `drawerScreens` and `stackScreens` by route name, and optionally
 * `listPrefetchRequests(currentDate)`, the reads that its first screen makes.
 *
 * A list is registered in both, so that a figure or a link can push it with filters as its params.
 */
const ALL_MODULES = [
  dashboardModule,
  dealersModule,
  productsModule,
  inventoryModule,
  customersModule,
  ordersModule,
  billingModule,
  reportsModule,
  notificationsModule,
  activityModule,
  settingsModule,
  searchModule,
  csvImportModule,
];

const mergeScreens = (key) => Object.assign({}, ...ALL_MODULES.map((module) => module[key]));

export const DRAWER_SCREENS = mergeScreens('drawerScreens');

export const STACK_SCREENS = mergeScreens('stackScreens');

export const listPrefetchRequests = (currentDate) =>
  ALL_MODULES.flatMap((module) => module.listPrefetchRequests?.(currentDate) ?? []);
