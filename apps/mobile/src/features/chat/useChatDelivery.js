export const useChatDelivery = () => null;
