export const loyaltyRoutes = [];
