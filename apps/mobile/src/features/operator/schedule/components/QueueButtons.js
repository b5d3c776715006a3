import { useNavigation } from '@react-navigation/native';

import { useBookingActionMutation } from '../../../../api/bookings';
import { useTopupsQuery } from '../../../../api/topups';
import { Row } from '../../../../components/ui';
import { playSuccessHaptic } from '../../../../lib/haptics';
import { formatCustomerName } from '../../../../lib/text';
import { showErrorToast, showToast } from '../../../../state/toast';
import { RowButton } from '../../workplace/components/RowButton';
import { useWorkplace } from '../../workplace/useWorkplace';

const QUEUE_ACTIONS = ['check_in', 'call', 'complete', 'mark_no_show', 'pay_deposit'];

export const hasQueueButtons = ({ actions }) =>
  actions.some((action) => QUEUE_ACTIONS.includes(action));

/** Applies `action` without confirmation. `describeResult` receives the updated booking. */
function TransitionButton({ entry, action, describeResult, ...buttonProps }) {
  const mutation = useBookingActionMutation(entry, action);

  function handleSuccess(booking) {
    playSuccessHaptic();
    showToast(describeResult(booking));
  }

  // The socket event can unmount this button before the response, which drops mutate's callbacks.
  const applyAction = () => mutation.mutateAsync().then(handleSuccess, showErrorToast);
  return (
    <RowButton
      needsNetwork
      isLoading={mutation.isPending || mutation.isSuccess}
      onPress={applyAction}
      {...buttonProps}
    />
  );
}

function SlipButton({ customerId }) {
  const navigation = useNavigation();
  // Slips that a hold awaits are listed first, so the first page is enough.
  const { data: topups, isLoading } = useTopupsQuery(useWorkplace().storeId, { isPending: true });
  const topupId = topups?.find((topup) => topup.customerId === customerId)?.id;
  return (
    <RowButton
      needsNetwork
      label={topups && !topupId ? 'รอลูกค้าส่งสลิป' : 'ตรวจสลิปมัดจำ'}
      disabled={!topupId}
      isLoading={isLoading}
      onPress={() => navigation.navigate('SlipReview', { topupId: `${topupId}` })}
    />
  );
}

/**
 * The next steps of `entry` through the queue. `hasEntryAhead` makes Call less prominent.
 * `onOpen` receives a `BookingOverlay` name.
 */
export function QueueButtons({ entry, isOverdue, hasEntryAhead, onOpen }) {
  const { actions } = entry;
  const customerName = formatCustomerName(entry.customerName);
  const isCalled = entry.status === 'called';
  // Calling an entry of an earlier day would alert a customer who has left.
  const canCall = actions.includes('call') && !isOverdue;
  return (
    <Row wrap>
      {actions.includes('pay_deposit') && <SlipButton customerId={entry.customerId} />}
      {actions.includes('check_in') && (
        <TransitionButton
          entry={entry}
          action="check_in"
          label="เช็กอิน"
          describeResult={({ queueNo }) => `${customerName} ได้คิวที่ ${queueNo}`}
        />
      )}
      {canCall && (
        <TransitionButton
          entry={entry}
          action="call"
          variant={hasEntryAhead ? 'outline' : 'main'}
          icon="bullhorn-outline"
          label="เรียกคิว"
          describeResult={({ queueNo }) => `เรียกคิวที่ ${queueNo} ${customerName} แล้ว`}
        />
      )}
      {actions.includes('complete') && !canCall && (
        <RowButton
          needsNetwork
          variant={isCalled ? 'primary' : 'outline'}
          label="เสร็จสิ้นและคิดเงิน"
          onPress={() => onOpen('checkout')}
        />
      )}
      {actions.includes('mark_no_show') && !isCalled && (
        <RowButton
          needsNetwork
          variant="dangerOutline"
          label="ไม่มาตามนัด"
          onPress={() => onOpen('noShow')}
        />
      )}
    </Row>
  );
}
