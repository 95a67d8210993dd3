import { buildList, buildRead, buildSave } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

/** @returns {ApiRequest<Schemas['Page_CustomerResponse_']>} */
export const listCustomers = (filters) =>
  buildList('/customers', ['customers', 'dealers'], filters);

/** @returns {ApiRequest<Schemas['CustomerResponse']>} */
export const getCustomer = (customerId) =>
  buildRead(`/customers/${customerId}`, ['customers', 'dealers', 'orders']);

/**
 * @param {Schemas['CustomerCreate'] | Schemas['CustomerUpdate']} customer
 * @returns {ApiRequest<Schemas['CustomerResponse']>}
 */
export const saveCustomer = (customerId, customer) => buildSave('/customers', customerId, customer);
