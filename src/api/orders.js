import { buildAction, buildList, buildPreview, buildRead, buildSave } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

const TOPICS = ['orders', 'customers', 'dealers'];

/** @returns {ApiRequest<Schemas['Page_OrderSummary_']>} */
export const listOrders = (filters) => buildList('/orders', TOPICS, filters);

/** @returns {ApiRequest<Schemas['OrderResponse']>} */
export const getOrder = (orderId) => buildRead(`/orders/${orderId}`, [...TOPICS, 'inventory']);

/**
 * @param {Schemas['OrderCreate'] | Schemas['OrderUpdate']} order
 * @returns {ApiRequest<Schemas['OrderResponse']>}
 */
export const saveOrder = (orderId, order) => buildSave('/orders', orderId, order);

/**
 * @param {Schemas['OrderPreviewRequest']} order
 * @returns {ApiRequest<Schemas['OrderPreview']>}
 */
export const previewOrder = (order) =>
  buildPreview('/orders/preview', ['products', 'inventory', 'dealers', 'invoices'], order);

/**
 * @param {Schemas['OrderTransition']} transition
 * @returns {ApiRequest<Schemas['OrderResponse']>}
 */
export const transitionOrder = (orderId, transition) =>
  buildAction(`/orders/${orderId}/transition`, transition, '/orders');
