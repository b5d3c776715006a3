import { QueueScreen } from './screens/QueueScreen';

export const queueTab = {
  name: 'Queue',
  component: QueueScreen,
  label: 'คิววันนี้',
  icon: 'format-list-numbered',
};
