export const paymentRoutes = [];
export const slipsTab = null;
