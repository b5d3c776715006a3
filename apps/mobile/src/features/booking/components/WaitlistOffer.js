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
  const joining = useJoinWaitlistMutation();
  const leaving = useLeaveWaitlistMutation();
  const entry = entries?.find((candidate) => matchesChoice(candidate, choice));

  return entry ? (
    <>
      <Notice tone="success">เราจะแจ้งในแอปเมื่อมีเวลาว่าง ใครจองก่อนได้ก่อน</Notice>
      <ErrorNotice error={leaving.error} />
      <Button
        needsNetwork
        variant="text"
        label="ไม่ต้องแจ้งแล้ว"
        isLoading={leaving.isPending}
        onPress={() => leaving.mutate(entry.id)}
      />
    </>
  ) : (
    <>
      <ErrorNotice error={joining.error} />
      <Button
        needsNetwork
        variant="primary"
        icon="bell-outline"
        label="แจ้งเมื่อมีเวลาว่าง"
        isLoading={joining.isPending}
        onPress={() => joining.mutate(choice)}
      />
    </>
  );
}
