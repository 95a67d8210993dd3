import { activityResource } from './activity';
import { authResource } from './auth';
import { billingResource } from './billing';
import { catalogResource } from './catalog';
import { customersResource } from './customers';
import { dashboardResource } from './dashboard';
import { dealersResource } from './dealers';
import { importsResource } from './imports';
import { inventoryResource } from './inventory';
import { notificationsResource } from './notifications';
import { ordersResource } from './orders';
import { reportsResource } from './reports';
import { searchResource } from './search';

/**
 * Each resource has `routes` and, if it stores records, `fixtures`: the initial rows by table name.
 * A handler gets `{ tables, admin, id, params, body }` and returns the body of a 200 or a Reply, or
 * throws a Problem. Computed figures are fixtures: the business rules exist only on the server.
 */
export const RESOURCES = [
  activityResource,
  authResource,
  billingResource,
  catalogResource,
  customersResource,
  dashboardResource,
  dealersResource,
  importsResource,
  inventoryResource,
  notificationsResource,
  ordersResource,
  reportsResource,
  searchResource,
];
