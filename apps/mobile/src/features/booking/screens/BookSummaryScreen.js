import { useNavigation } from '@react-navigation/native';

import { invalidateAvailability } from '../../../api/availability';
import { useBookingQuoteQuery, useCreateBookingMutation } from '../../../api/bookings';
import { Button, ErrorNotice, Footer, QuerySection, ScrollBody } from '../../../components/ui';
import { playSuccessHaptic } from '../../../lib/haptics';
import { formatSatang } from '../../../lib/money';
import { useRequestId } from '../../../lib/useRequestId';
import { showToast } from '../../../state/toast';
import { AppointmentCard } from '../components/AppointmentCard';
import { BookingStep } from '../components/BookingStep';
import { QuoteSummary } from '../components/QuoteSummary';
import { VoucherSelector } from '../components/VoucherSelector';
import { isSlotError } from '../statuses';

function getConfirmLabel(quote) {
  if (!quote?.depositSatang) {
    return 'ยืนยันการจอง';
  }
  const canPayDeposit = quote.balanceSatang >= quote.depositSatang;
  return canPayDeposit
    ? `ยืนยันและจ่ายมัดจำ ${formatSatang(quote.depositSatang)}`
    : 'จองไว้ก่อน แล้วเติมเงิน';
}

function Summary({ selection, params }) {
  const navigation = useNavigation();
  const requestId = useRequestId();
  const quoteQuery = useBookingQuoteQuery(params);
  const mutation = useCreateBookingMutation(params.storeId);
  const quote = quoteQuery.data;
  const { start, ...earlierChoices } = params;
  const { voucherCode, ...paramsWithoutVoucher } = params;
  const hasUnpaidHold = mutation.error?.code === 'hold_exists';
  const openBookings = () => navigation.popTo('CustomerTabs', { screen: 'Bookings' });

  function handleSuccess(booking) {
    playSuccessHaptic();
    if (booking.status === 'confirmed') {
      showToast('จองสำเร็จแล้ว');
    }
    openBookings();
    navigation.navigate('BookingDetail', { bookingId: booking.id });
  }

  function handleError(error) {
    if (isSlotError(error)) {
      invalidateAvailability({ branchId: params.branchId });
      navigation.popTo('BookTime', { ...earlierChoices, errorCode: error.code });
    } else if (error.code === 'amount_changed') {
      quoteQuery.refetch();
    }
  }

  function handleConfirmPress() {
    const body = {
      ...params,
      requestId,
      expectedPriceSatang: quote.priceSatang,
      expectedDepositSatang: quote.depositSatang,
    };
    mutation.mutate(body, { onSuccess: handleSuccess, onError: handleError });
  }

  return (
    <>
      <ScrollBody>
        <AppointmentCard selection={selection} start={start} />
        <VoucherSelector
          storeId={params.storeId}
          value={voucherCode}
          onChange={(code) =>
            navigation.replaceParams(code ? { ...params, voucherCode: code } : paramsWithoutVoucher)
          }
        />
        <QuerySection query={quoteQuery}>
          {() => <QuoteSummary quote={quote} isStartingPrice={selection.service.isStartingPrice} />}
        </QuerySection>
      </ScrollBody>
      <Footer>
        <ErrorNotice
          error={mutation.error}
          action={hasUnpaidHold && { label: 'ดูการจองของฉัน', onPress: openBookings }}
        />
        <Button
          needsNetwork
          label={getConfirmLabel(quote)}
          disabled={!quote}
          isLoading={mutation.isPending}
          onPress={handleConfirmPress}
        />
      </Footer>
    </>
  );
}

export function BookSummaryScreen({ route }) {
  return (
    <BookingStep title="ตรวจสอบการจอง">
      {(selection) => <Summary selection={selection} params={route.params} />}
    </BookingStep>
  );
}
