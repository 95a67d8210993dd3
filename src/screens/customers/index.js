export const customersModule = {};
