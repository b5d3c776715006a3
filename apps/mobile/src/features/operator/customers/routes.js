export const customerManagementRoutes = [];
