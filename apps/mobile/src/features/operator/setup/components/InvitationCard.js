import { setStringAsync } from 'expo-clipboard';

import { RemoveButton } from './RemoveButton';
import { useDeleteInvitationMutation } from '../../../../api/team';
import { Button, Card, Row, Stack, Text } from '../../../../components/ui';
import { formatDateTime } from '../../../../lib/dates';
import { formatCode } from '../../../../lib/text';
import { showToast } from '../../../../state/toast';

export function InvitationCard({ storeId, invitation }) {
  const mutation = useDeleteInvitationMutation(storeId);
  const code = formatCode(invitation.code);

  async function handleCopyPress() {
    await setStringAsync(code);
    showToast('คัดลอกรหัสเชิญแล้ว');
  }

  return (
    <Card gap="md">
      <Row>
        <Stack grow>
          <Text selectable variant="title">
            {code}
          </Text>
          <Text variant="caption">{`ใช้ได้ถึง ${formatDateTime(invitation.expiresAt)}`}</Text>
        </Stack>
        <RemoveButton
          label={`ยกเลิกรหัส ${code}`}
          title="ยกเลิกรหัสเชิญนี้?"
          message={`รหัส ${code} จะใช้เข้าร่วมทีมงานไม่ได้อีก`}
          confirmLabel="ยกเลิกรหัส"
          mutation={mutation}
          variables={invitation.id}
        />
      </Row>
      <Button variant="outline" icon="content-copy" label="คัดลอกรหัส" onPress={handleCopyPress} />
    </Card>
  );
}
