import { buildRead } from './requests';

const TOPICS = ['dealers', 'products', 'customers', 'orders', 'invoices'];

/** @returns {import('./requests').ApiRequest<import('./requests').Schemas['SearchResults']>} */
export const searchRecords = (q) => buildRead('/search', TOPICS, { q });
