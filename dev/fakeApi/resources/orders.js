export const ordersResource = { createTables: () => ({}), routes: {} };
