export const activityResource = { createTables: () => ({}), routes: {} };
