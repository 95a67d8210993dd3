export const activityModule = {};
