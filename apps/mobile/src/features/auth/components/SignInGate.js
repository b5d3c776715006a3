import { useIsFocused } from '@react-navigation/native';

import { useUpdateProfileMutation } from '../../../api/accounts';
import { Button, Screen, Stack } from '../../../components/ui';
import { useUser } from '../../../state/session';
import { useSignOutMutation } from '../useSignOutMutation';
import { FormIntro } from './FormIntro';
import { ProfileForm } from './ProfileForm';
import { SignInOptions } from './SignInOptions';

function ProfileSetup({ user }) {
  const profileMutation = useUpdateProfileMutation();
  const signOutMutation = useSignOutMutation();
  const intro = (
    <FormIntro
      icon="account-heart-outline"
      title="ยินดีต้อนรับ"
      message="อีกขั้นเดียว ให้ร้านเรียกคุณว่าอะไรดี"
    />
  );
  return (
    <Screen header={<Stack padding="md" />}>
      <ProfileForm
        user={user}
        header={intro}
        mutation={profileMutation}
        submitLabel="เริ่มใช้งาน"
        onSubmit={profileMutation.mutate}
      >
        <Button
          variant="text"
          label="ใช้บัญชีอื่น"
          isLoading={signOutMutation.isPending}
          onPress={signOutMutation.mutate}
        />
      </ProfileForm>
    </Screen>
  );
}

/** Shows sign-in and the profile form in place of `children`, so the user continues from there. */
export function SignInGate({ allowsGuest = false, children }) {
  const user = useUser();
  const isFocused = useIsFocused();
  // A guest's screens stay mounted while sign-in proceeds on a screen above them.
  if (user?.isProfileComplete || (allowsGuest && (user === null || !isFocused))) {
    return children;
  }
  return user ? <ProfileSetup user={user} /> : <SignInOptions />;
}
