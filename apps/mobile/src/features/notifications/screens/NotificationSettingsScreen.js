import {
  useNotificationPreferencesQuery,
  useSaveNotificationPreferencesMutation,
} from '../../../api/notifications';
import {
  Avatar,
  ErrorNotice,
  ListCard,
  Notice,
  QueryBody,
  QueryScreen,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { useIsOnline } from '../../../lib/useIsOnline';
import { PermissionPrompt } from '../components/PermissionPrompt';

const PREFERENCE_ROWS = [
  { name: 'reminders', icon: 'alarm', title: 'เตือนก่อนถึงนัด', subtitle: '1 วัน และ 1 ชั่วโมง' },
  {
    name: 'queue',
    icon: 'bullhorn-outline',
    title: 'สถานะคิว',
    subtitle: 'เช่น เมื่อถึงคิวของคุณ',
  },
  { name: 'promos', icon: 'tag-outline', title: 'โปรโมชัน', subtitle: 'จากร้านโปรดของคุณ' },
];

export function NotificationSettingsScreen() {
  const isOnline = useIsOnline();
  const query = useNotificationPreferencesQuery();
  const mutation = useSaveNotificationPreferencesMutation();
  const preferences = mutation.isPending ? mutation.variables : query.data;
  return (
    <QueryScreen query={query} title="ตั้งค่าการแจ้งเตือน">
      {() => (
        <QueryBody query={query}>
          <PermissionPrompt
            title="ยังไม่ได้เปิดการแจ้งเตือนในเครื่องนี้"
            message="เปิดไว้เพื่อไม่พลาดนัดและคิวของคุณ"
            fallback={
              <Notice title="แจ้งเตือนได้เฉพาะตอนเปิดตามนัดอยู่">
                {'หากต้องการให้เตือนก่อนถึงนัด\nกรุณาเปิดการจอง แล้วเพิ่มลงปฏิทิน'}
              </Notice>
            }
          />
          <ErrorNotice error={mutation.error} />
          <ListCard>
            {PREFERENCE_ROWS.map(({ name, icon, title, subtitle }) => (
              <SwitchRow
                key={name}
                title={title}
                subtitle={subtitle}
                leading={<Avatar icon={icon} />}
                value={preferences[name]}
                disabled={!isOnline}
                onChange={(isEnabled) => mutation.mutate({ ...preferences, [name]: isEnabled })}
              />
            ))}
          </ListCard>
          <Text variant="caption">เราจะแจ้งเสมอเมื่อร้านเลื่อนหรือยกเลิกนัด และเมื่อยอดในกระเป๋าเงินเปลี่ยน</Text>
        </QueryBody>
      )}
    </QueryScreen>
  );
}
