export const walletRoutes = [];
export const walletsTab = null;
