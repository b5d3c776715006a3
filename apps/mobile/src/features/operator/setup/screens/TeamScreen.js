import { useCreateInvitationMutation, useTeamQuery } from '../../../../api/team';
import {
  Button,
  ErrorNotice,
  Footer,
  ListCard,
  Notice,
  QueryBody,
  QueryScreen,
  SectionHeader,
  Stack,
  Text,
} from '../../../../components/ui';
import { useWorkplace } from '../../workplace/useWorkplace';
import { InvitationCard } from '../components/InvitationCard';
import { OperatorRow } from '../components/OperatorRow';

export function TeamScreen() {
  const { storeId } = useWorkplace();
  const query = useTeamQuery(storeId);
  const mutation = useCreateInvitationMutation(storeId);

  const renderTeam = ({ operators, invitations }) => (
    <>
      <QueryBody query={query}>
        {invitations.length > 0 && (
          <Stack>
            <SectionHeader title="รหัสเชิญที่ยังไม่ได้ใช้" />
            <Text variant="caption">ส่งให้คนละ 1 รหัส เพื่อกรอกที่แท็บ “บัญชี”</Text>
          </Stack>
        )}
        {invitations.map((invitation) => (
          <InvitationCard key={invitation.id} storeId={storeId} invitation={invitation} />
        ))}
        <SectionHeader title={`ทีมงาน ${operators.length} คน`} />
        <ListCard>
          {operators.map((operator) => (
            <OperatorRow key={operator.userId} storeId={storeId} operator={operator} />
          ))}
        </ListCard>
        <Notice icon="shield-account-outline" title="ทีมงานทำอะไรได้บ้าง">
          จัดการคิว ตรวจสลิป ตอบแชท และแก้ไขข้อมูลร้าน ส่วนบัญชีรับเงิน กติกาแต้ม และรายงาน เป็นของเจ้าของร้านเท่านั้น
        </Notice>
      </QueryBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        <Button
          needsNetwork
          icon="account-plus-outline"
          label="เชิญทีมงาน"
          isLoading={mutation.isPending}
          onPress={mutation.mutate}
        />
      </Footer>
    </>
  );

  return (
    <QueryScreen query={query} title="ทีมงาน">
      {renderTeam}
    </QueryScreen>
  );
}
