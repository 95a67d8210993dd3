export const importsResource = { createTables: () => ({}), routes: {} };
