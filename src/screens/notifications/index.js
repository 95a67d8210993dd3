export const notificationsModule = {};
