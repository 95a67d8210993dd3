export const notificationsResource = { createTables: () => ({}), routes: {} };
