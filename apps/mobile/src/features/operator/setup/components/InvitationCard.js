import { RemoveButton } from './RemoveButton';
import { useDeleteInvitationMutation } from '../../../../api/team';
import { copyText } from '../../../../components/clipboard';
import { Button, Card, Row, Stack, Text } from '../../../../components/ui';
import { formatDateTime } from '../../../../lib/dates';
import { formatCode } from '../../../../lib/text';

export function InvitationCard({ storeId, invitation }) {
  const mutation = useDeleteInvitationMutation(storeId);
  const code = formatCode(invitation.code);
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
      <Button
        variant="outline"
        icon="content-copy"
        label="คัดลอกรหัส"
        onPress={() => copyText({ name: 'รหัสเชิญ', text: code })}
      />
    </Card>
  );
}
