import { buildList } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

/** @returns {ApiRequest<Schemas['DealerSalesReport']>} */
export const getDealerSalesReport = (filters) =>
  buildList('/reports/sales-by-dealer', ['orders', 'dealers'], filters);

/** @returns {ApiRequest<Schemas['ProductSalesReport']>} */
export const getProductSalesReport = (filters) =>
  buildList('/reports/sales-by-product', ['orders', 'products'], filters);

/** @returns {ApiRequest<Schemas['DealerValuationReport'] | Schemas['ProductValuationReport']>} */
export const getValuationReport = (filters) =>
  buildList('/reports/inventory-valuation', ['inventory', 'products', 'dealers'], filters);

/** @returns {ApiRequest<Schemas['ReceivablesReport']>} */
export const getReceivablesReport = (filters) =>
  buildList('/reports/outstanding-receivables', ['invoices', 'payments', 'dealers'], filters);
