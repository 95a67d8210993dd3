import { buildAction, buildList, buildRead, buildSave } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

const TOPICS = ['dealers', 'orders', 'invoices'];

/** @returns {ApiRequest<Schemas['DealerPage']>} */
export const listDealers = (filters) => buildList('/dealers', TOPICS, filters);

/** @returns {ApiRequest<Schemas['DealerResponse']>} */
export const getDealer = (dealerId) => buildRead(`/dealers/${dealerId}`, TOPICS);

/**
 * @param {Schemas['DealerCreate'] | Schemas['DealerUpdate']} dealer
 * @returns {ApiRequest<Schemas['DealerWithPassword']>}
 */
export const saveDealer = (dealerId, dealer) => buildSave('/dealers', dealerId, dealer);

/** @returns {ApiRequest<Schemas['DealerWithPassword']>} */
export const resetDealerPassword = (dealerId) =>
  buildAction(`/dealers/${dealerId}/reset-password`, undefined, '/dealers');

/** @returns {ApiRequest<Schemas['LabelList']>} */
export const listRegions = () => buildRead('/regions', ['dealers']);

/** @returns {ApiRequest<Schemas['DealerPerformance']>} */
export const getDealerPerformance = (dealerId, period) =>
  buildRead(`/dealers/${dealerId}/performance`, ['dealers', 'orders'], period);

/** @returns {ApiRequest<Schemas['DealerStatement']>} */
export const getDealerStatement = (dealerId, period) =>
  buildList(`/dealers/${dealerId}/statement`, ['invoices', 'payments'], period);
