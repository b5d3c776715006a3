import { Screen } from '../../../components/ui';
import { useUser } from '../../../state/session';
import { showToast } from '../../../state/toast';
import { ProfileForm } from '../../auth/components/ProfileForm';

export function EditProfileScreen({ navigation }) {
  const user = useUser();

  function handleSaved() {
    showToast('บันทึกแล้ว');
    navigation.goBack();
  }

  return (
    <Screen title="ข้อมูลส่วนตัว">
      <ProfileForm user={user} onSaved={handleSaved} />
    </Screen>
  );
}
