import { PermissionPrompt } from './PermissionPrompt';
import { useNotificationPreferencesQuery } from '../../../api/notifications';
import { Notice } from '../../../components/ui';

/** Shown on a confirmed booking until the phone can remind the customer, or they turn reminders off. */
export function ReminderPrompt({ onAddToCalendar }) {
  const { data: preferences } = useNotificationPreferencesQuery();
  if (!preferences?.reminders) {
    return null;
  }
  return (
    <PermissionPrompt
      title="ให้เราเตือนก่อนถึงนัดไหม"
      message="เราจะเตือนล่วงหน้า 1 วัน และ 1 ชั่วโมง"
      fallback={
        <Notice
          icon="calendar-clock-outline"
          title="กันลืมนัดด้วยปฏิทินในเครื่อง"
          action={{ label: 'ตั้งเตือนในปฏิทิน', onPress: onAddToCalendar }}
        >
          เตือนล่วงหน้า 1 วัน และ 1 ชั่วโมง
        </Notice>
      }
    />
  );
}
