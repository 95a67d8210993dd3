import { buildList } from './requests';

/** @returns {import('./requests').ApiRequest<import('./requests').Schemas['Page_ActivityResponse_']>} */
export const listActivity = (filters) => buildList('/activity', ['activity'], filters);
