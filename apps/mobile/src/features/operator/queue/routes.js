export const queueTab = null;
