export const chatRoutes = [];
export const chatsTab = null;
