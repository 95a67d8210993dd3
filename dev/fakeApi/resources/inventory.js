export const inventoryResource = { createTables: () => ({}), routes: {} };
