export const inboxTab = null;
