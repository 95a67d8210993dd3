export const dashboardResource = { createTables: () => ({}), routes: {} };
