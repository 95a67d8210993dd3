export const ordersModule = {};
