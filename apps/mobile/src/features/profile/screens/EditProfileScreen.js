import { useUpdateProfileMutation } from '../../../api/accounts';
import { useSubmitAndGoBack } from '../../../components/form';
import { Avatar, ListCard, ListRow, Screen } from '../../../components/ui';
import { useUser } from '../../../state/session';
import { ProfileForm } from '../../auth/components/ProfileForm';

export function EditProfileScreen() {
  const user = useUser();
  const mutation = useUpdateProfileMutation();
  const saveProfile = useSubmitAndGoBack(mutation, 'บันทึกแล้ว');
  return (
    <Screen title="ข้อมูลส่วนตัว">
      <ProfileForm user={user} mutation={mutation} onSubmit={saveProfile}>
        <ListCard>
          <ListRow
            title={user.email ?? 'บัญชี LINE'}
            subtitle="ใช้เข้าสู่ระบบ เปลี่ยนไม่ได้"
            leading={<Avatar icon="shield-lock-outline" />}
          />
        </ListCard>
      </ProfileForm>
    </Screen>
  );
}
