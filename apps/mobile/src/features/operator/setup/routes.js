export const onboardingRoutes = [];
export const setupRoutes = [];
