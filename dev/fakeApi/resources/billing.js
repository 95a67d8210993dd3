export const billingResource = { createTables: () => ({}), routes: {} };
