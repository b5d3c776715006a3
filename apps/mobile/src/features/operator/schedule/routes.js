export const scheduleRoutes = [];
export const scheduleTab = null;
