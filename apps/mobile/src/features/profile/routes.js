export const profileRoutes = [];
export const accountTab = null;
