import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useStoreAccountQuery } from '../../../api/storeAccounts';
import { Button, Notice, Row } from '../../../components/ui';
import { dialPhone } from '../../../lib/externalLinks';
import { isBookingActive } from '../statuses';
import { CancelDialog } from './CancelDialog';
import { PrepayDialog } from './PrepayDialog';

const MIN_BUTTON_WIDTH = 136;

function SecondaryButton(props) {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return <Button isCompact variant="outline" style={style} {...props} />;
}

function getRebookingParams(booking) {
  const { store, branchId, serviceId, staffId } = booking;
  return {
    storeId: store.id,
    branchId,
    serviceId,
    ...(!booking.isAnyStaff && { staffId }),
    ...(booking.cancellationCause === 'hold_expired' && { date: booking.businessDate }),
  };
}

export function BookingActions({ booking }) {
  const navigation = useNavigation();
  const [dialogAction, setDialogAction] = useState(null);
  const closeDialog = () => setDialogAction(null);
  const { id: bookingId, store, actions } = booking;
  const { data: account } = useStoreAccountQuery(store.id);
  const hasWallet = account?.acceptsTopups || account?.balanceSatang > 0;

  // The action can end under its dialog: the store changes the booking, or a response is lost.
  if (dialogAction && !actions.includes(dialogAction)) {
    closeDialog();
  }

  if (store.isClosed) {
    return <Notice tone="neutral">ร้านนี้เลิกให้บริการแล้ว</Notice>;
  }
  return (
    <>
      {actions.includes('review') && (
        <Button
          icon="star-outline"
          label="เขียนรีวิว"
          onPress={() => navigation.navigate('WriteReview', { bookingId })}
        />
      )}
      {booking.reviewStars && (
        <Notice icon="star" title={`คุณให้ ${booking.reviewStars} ดาว ขอบคุณสำหรับรีวิว`} />
      )}
      {!isBookingActive(booking) && (
        <Button
          needsNetwork
          variant={actions.includes('review') ? 'outline' : 'main'}
          label="จองอีกครั้ง"
          onPress={() => navigation.navigate('BookTime', getRebookingParams(booking))}
        />
      )}
      <Row wrap align="stretch">
        <SecondaryButton
          icon="chat-outline"
          label="แชทกับร้าน"
          onPress={() => navigation.navigate('ChatThread', { storeId: store.id })}
        />
        <SecondaryButton
          icon="phone-outline"
          label="โทร"
          onPress={() => dialPhone(booking.branch.phone)}
        />
        {actions.includes('reschedule') && (
          <SecondaryButton
            needsNetwork
            icon="calendar-edit-outline"
            label="เลื่อนนัด"
            onPress={() => navigation.navigate('Reschedule', { bookingId })}
          />
        )}
        {actions.includes('prepay') && hasWallet && (
          <SecondaryButton
            needsNetwork
            icon="wallet-outline"
            label="จ่ายล่วงหน้า"
            onPress={() => setDialogAction('prepay')}
          />
        )}
      </Row>
      {actions.includes('cancel') && (
        <Button
          needsNetwork
          variant="dangerText"
          label="ยกเลิกการจอง"
          onPress={() => setDialogAction('cancel')}
        />
      )}
      {dialogAction === 'cancel' && <CancelDialog booking={booking} onClose={closeDialog} />}
      {dialogAction === 'prepay' && (
        <PrepayDialog booking={booking} account={account} onClose={closeDialog} />
      )}
    </>
  );
}
