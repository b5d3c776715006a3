export const loyaltySetupRoutes = [];
