import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export const playSuccessHaptic = () => notificationAsync(NotificationFeedbackType.Success);
