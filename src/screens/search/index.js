export const searchModule = {};
