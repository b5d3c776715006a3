import {
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useWaitlistQuery,
} from '../../../api/availability';
import { Button, ErrorNotice, Notice } from '../../../components/ui';

function matchesChoice(entry, { branchId, serviceId, staffId = null, date }) {
  return (
    entry.branchId === branchId &&
    entry.serviceId === serviceId &&
    entry.staffId === staffId &&
    entry.businessDate === date
  );
}

export function WaitlistOffer({ choice }) {
  const { data: entries } = useWaitlistQuery();
  const joinMutation = useJoinWaitlistMutation();
  const leaveMutation = useLeaveWaitlistMutation();
  const entry = entries?.find((candidate) => matchesChoice(candidate, choice));

  return entry ? (
    <>
      <Notice tone="success" title="เราจะแจ้งในแอปเมื่อมีเวลาว่าง">
        ใครจองก่อนได้ก่อน
      </Notice>
      <ErrorNotice error={leaveMutation.error} />
      <Button
        needsNetwork
        variant="text"
        label="ไม่ต้องแจ้งแล้ว"
        isLoading={leaveMutation.isPending}
        onPress={() => leaveMutation.mutate(entry.id)}
      />
    </>
  ) : (
    <>
      <ErrorNotice error={joinMutation.error} />
      <Button
        needsNetwork
        variant="primary"
        icon="bell-outline"
        label="แจ้งเมื่อมีเวลาว่าง"
        isLoading={joinMutation.isPending}
        onPress={() => joinMutation.mutate(choice)}
      />
    </>
  );
}
