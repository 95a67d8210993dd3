export const OPEN_ORDER_STATUSES = ['pending', 'confirmed'];
