export const searchResource = { createTables: () => ({}), routes: {} };
