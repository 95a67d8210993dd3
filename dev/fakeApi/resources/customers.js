export const customersResource = { createTables: () => ({}), routes: {} };
