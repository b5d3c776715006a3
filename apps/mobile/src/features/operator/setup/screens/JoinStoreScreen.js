import { useAcceptInvitationMutation } from '../../../../api/team';
import { FormBody, TextField, useZodForm } from '../../../../components/form';
import { Card, Screen } from '../../../../components/ui';
import { showToast } from '../../../../state/toast';
import { FormIntro } from '../../../auth/components/FormIntro';
import { useModeSwitch } from '../../../auth/useModeSwitch';
import { invitationSchema } from '../schemas';

export function JoinStoreScreen() {
  const form = useZodForm(invitationSchema, { code: '' });
  const mutation = useAcceptInvitationMutation();
  const { enterOperatorMode } = useModeSwitch();

  function handleSuccess({ store }) {
    showToast(`คุณเข้าร่วมทีมงาน ${store.name} แล้ว`);
    enterOperatorMode({ storeId: store.id });
  }

  return (
    <Screen title="เข้าร่วมทีมงาน">
      <FormBody
        form={form}
        mutation={mutation}
        submitLabel="เข้าร่วม"
        onSubmit={(body) => mutation.mutate(body, { onSuccess: handleSuccess })}
      >
        <FormIntro
          icon="account-group-outline"
          title="กรอกรหัสเชิญ"
          message="ขอรหัส 8 ตัวได้จากเจ้าของร้าน"
        />
        <Card>
          <TextField
            control={form.control}
            name="code"
            label="รหัสเชิญ"
            placeholder="เช่น ABCD-2345"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
