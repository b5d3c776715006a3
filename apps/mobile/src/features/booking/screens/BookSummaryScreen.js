import { useNavigation } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';

import { invalidateAvailability } from '../../../api/availability';
import { useBookingQuoteQuery, useCreateBookingMutation } from '../../../api/bookings';
import { StoreAvatar } from '../../../components/StoreCover';
import {
  Button,
  Card,
  Divider,
  ErrorNotice,
  Footer,
  QuerySection,
  Row,
  ScrollBody,
  Stack,
  SummaryRow,
  Text,
} from '../../../components/ui';
import { CATEGORIES } from '../../../lib/categories';
import { formatFullDate, formatTimeRange } from '../../../lib/dates';
import { playSuccessHaptic } from '../../../lib/haptics';
import { formatSatang } from '../../../lib/money';
import { useRequestId } from '../../../lib/useRequestId';
import { showToast } from '../../../state/toast';
import { BookingStep } from '../components/BookingStep';
import { QuoteSummary } from '../components/QuoteSummary';
import { VoucherSelector } from '../components/VoucherSelector';
import { ANY_STAFF_LABEL } from '../shopSelection';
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

function AppointmentCard({ selection: { shop, branch, service, staff }, start }) {
  return (
    <Card>
      <Row gap="md">
        <StoreAvatar store={shop.store} />
        <Stack grow>
          <Text variant="strong">{shop.store.name}</Text>
          <Text variant="caption">{branch.name}</Text>
        </Stack>
      </Row>
      <Divider />
      <SummaryRow label="บริการ" value={service.name} />
      <SummaryRow
        label={CATEGORIES[shop.store.category].staffTitle}
        value={staff?.name ?? ANY_STAFF_LABEL}
      />
      <SummaryRow label="วันที่" value={formatFullDate(start)} />
      <SummaryRow
        label="เวลา"
        value={formatTimeRange(start, addMinutes(start, service.durationMin))}
      />
    </Card>
  );
}

function Summary({ selection, params }) {
  const navigation = useNavigation();
  const requestId = useRequestId();
  const quoteQuery = useBookingQuoteQuery(params);
  const mutation = useCreateBookingMutation(params.storeId);
  const quote = quoteQuery.data;
  const { start, ...earlierChoices } = params;
  const { voucherCode, ...paramsWithoutVoucher } = params;

  function handleSuccess(booking) {
    playSuccessHaptic();
    if (booking.status === 'confirmed') {
      showToast('จองสำเร็จแล้ว');
    }
    navigation.popTo('CustomerTabs', { screen: 'Bookings' });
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
        <ErrorNotice error={mutation.error} />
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
    <BookingStep step={4} title="ตรวจสอบการจอง">
      {(selection) => <Summary selection={selection} params={route.params} />}
    </BookingStep>
  );
}
