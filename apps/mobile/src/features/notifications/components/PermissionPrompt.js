import { useAdapters } from '../../../adapters/context';
import { Notice } from '../../../components/ui';
import { usePushPermission } from '../usePushPermission';

/**
 * Asks for permission to show system notifications, giving `title` and `message` as the reason, or
 * explains a denial. `fallback` is shown where the platform has no such notifications.
 */
export function PermissionPrompt({ title, message, fallback = null }) {
  const { openSettings } = useAdapters();
  const { status, requestPermission } = usePushPermission();
  switch (status) {
    case 'undetermined':
      return (
        <Notice
          icon="bell-ring-outline"
          title={title}
          action={{ label: 'เปิดการแจ้งเตือน', onPress: requestPermission }}
        >
          {message}
        </Notice>
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title="เครื่องนี้ปิดการแจ้งเตือนของตามนัดไว้"
          action={{ label: 'เปิดการตั้งค่า', onPress: openSettings }}
        >
          เราจึงเตือนได้เฉพาะตอนเปิดแอปอยู่
        </Notice>
      );
    case 'unsupported':
      return fallback;
    default:
      return null;
  }
}
