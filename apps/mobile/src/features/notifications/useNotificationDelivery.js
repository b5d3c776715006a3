export const useNotificationDelivery = () => null;
