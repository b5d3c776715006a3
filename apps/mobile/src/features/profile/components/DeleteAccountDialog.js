import { useAdapters } from '../../../adapters/context';
import { DELETION_BLOCKERS_PATH, deleteAccount } from '../../../api/accounts';
import { useApiMutation } from '../../../api/queries';
import { ConfirmDialog } from '../../../components/ui';
import { showToast } from '../../../state/toast';
import { endSession } from '../../auth/session';

export function DeleteAccountDialog({ user, onClose }) {
  const adapters = useAdapters();

  async function deleteOwnAccount() {
    // The server stores no LINE token, and needs a fresh one to deauthorize the app.
    const lineCredentials = user.isLineAccount ? await adapters.lineSignIn.getCredentials() : null;
    if (user.isLineAccount && lineCredentials === null) {
      return;
    }
    await deleteAccount({ lineCredentials });
    await endSession(adapters);
    showToast('ลบบัญชีแล้ว');
  }

  const mutation = useApiMutation(deleteOwnAccount, [DELETION_BLOCKERS_PATH]);
  return (
    <ConfirmDialog
      isDestructive
      title="ลบบัญชีถาวร?"
      message={user.isLineAccount ? 'ลบแล้วกู้คืนไม่ได้ เราจะยืนยันตัวตนของคุณกับ LINE อีกครั้ง' : 'ลบแล้วกู้คืนไม่ได้'}
      confirmLabel="ยืนยันลบบัญชี"
      cancelLabel="เก็บบัญชีไว้"
      mutation={mutation}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}
