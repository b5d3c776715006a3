import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useStoreAccountQuery } from '../../../api/storeAccounts';
import { Button, Grid, Notice } from '../../../components/ui';
import { dialPhone } from '../../../lib/externalLinks';
import { isBookingActive } from '../statuses';
import { CancelDialog } from './CancelDialog';
import { PrepayDialog } from './PrepayDialog';

const MIN_BUTTON_WIDTH = 140;

export function BookingActions({ booking }) {
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const { id: bookingId, store, branchId, serviceId, actions } = booking;
  const { data: account } = useStoreAccountQuery(store.id);
  const hasWallet = account?.acceptsTopups || account?.balanceSatang > 0;

  function bookAgain() {
    const staffParams = booking.isAnyStaff ? {} : { staffId: booking.staffId };
    navigation.navigate('BookTime', { storeId: store.id, branchId, serviceId, ...staffParams });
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
          variant={actions.includes('review') ? 'primary' : 'main'}
          label="จองอีกครั้ง"
          onPress={bookAgain}
        />
      )}
      <Grid minColumnWidth={MIN_BUTTON_WIDTH}>
        <Button
          isCompact
          variant="outline"
          icon="chat-outline"
          label="แชทกับร้าน"
          onPress={() => navigation.navigate('ChatThread', { storeId: store.id })}
        />
        <Button
          isCompact
          variant="outline"
          icon="phone-outline"
          label="โทร"
          onPress={() => dialPhone(booking.branch.phone)}
        />
        {actions.includes('reschedule') && (
          <Button
            isCompact
            needsNetwork
            variant="outline"
            icon="calendar-edit-outline"
            label="เลื่อนนัด"
            onPress={() => navigation.navigate('Reschedule', { bookingId })}
          />
        )}
        {actions.includes('prepay') && hasWallet && (
          <Button
            isCompact
            needsNetwork
            variant="outline"
            icon="wallet-outline"
            label="จ่ายล่วงหน้า"
            onPress={() => setOpenDialog('prepay')}
          />
        )}
      </Grid>
      {actions.includes('cancel') && (
        <Button
          needsNetwork
          variant="dangerText"
          label="ยกเลิกการจอง"
          onPress={() => setOpenDialog('cancel')}
        />
      )}
      {openDialog === 'cancel' && <CancelDialog booking={booking} onClose={closeDialog} />}
      {openDialog === 'prepay' && (
        <PrepayDialog booking={booking} account={account} onClose={closeDialog} />
      )}
    </>
  );
}
