export const productsModule = {};
