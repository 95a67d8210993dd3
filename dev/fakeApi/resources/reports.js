export const reportsResource = { createTables: () => ({}), routes: {} };
