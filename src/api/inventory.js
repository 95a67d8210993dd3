import { buildAction, buildList, buildRead, buildSave } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

const TOPICS = ['inventory', 'products', 'dealers'];

/** @returns {ApiRequest<Schemas['InventoryPage']>} */
export const listInventory = (filters) => buildList('/inventory', TOPICS, filters);

/** @returns {ApiRequest<Schemas['InventoryItemResponse']>} */
export const getInventoryItem = (itemId) => buildRead(`/inventory/${itemId}`, TOPICS);

/**
 * @param {Schemas['InventoryItemCreate'] | Schemas['InventoryItemUpdate']} item
 * @returns {ApiRequest<Schemas['InventoryItemResponse']>}
 */
export const saveInventoryItem = (itemId, item) => buildSave('/inventory', itemId, item);

/**
 * @param {Schemas['StockAdjustment']} adjustment
 * @returns {ApiRequest<Schemas['InventoryItemResponse']>}
 */
export const adjustStock = (itemId, adjustment) =>
  buildAction(`/inventory/${itemId}/adjust`, adjustment, '/inventory');

/** @returns {ApiRequest<Schemas['Page_StockMovementResponse_']>} */
export const listStockMovements = (itemId) => buildList(`/inventory/${itemId}/movements`, TOPICS);
