import { buildRead } from './requests';

const TOPICS = ['dealers', 'products', 'inventory', 'orders', 'invoices', 'activity'];

/** @returns {import('./requests').ApiRequest<import('./requests').Schemas['DashboardResponse']>} */
export const getDashboard = () => buildRead('/dashboard', TOPICS);
