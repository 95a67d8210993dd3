export const inventoryModule = {};
