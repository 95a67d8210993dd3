export const catalogResource = { createTables: () => ({}), routes: {} };
