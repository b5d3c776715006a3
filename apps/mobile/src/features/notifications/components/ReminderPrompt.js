export const ReminderPrompt = () => null;
