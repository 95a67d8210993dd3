export const dashboardModule = {};
