export const settingsModule = {};
