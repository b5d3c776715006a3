import { useNavigation } from '@react-navigation/native';

import { WalletOption } from './WalletOption';
import { useBookingActionMutation } from '../../../../api/bookings';
import {
  Button,
  ErrorNotice,
  Icon,
  RefetchErrorNotice,
  Row,
  SegmentedControl,
  Text,
} from '../../../../components/ui';
import { playSuccessHaptic } from '../../../../lib/haptics';
import { formatSatang } from '../../../../lib/money';
import { formatNumber } from '../../../../lib/numbers';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { useRequestId } from '../../../../lib/useRequestId';
import { showToast } from '../../../../state/toast';
import { sizes } from '../../../../theme';
import { COUNTER_METHOD_LABELS } from '../../../booking/components/ReceiptCard';

const COUNTER_METHOD_OPTIONS = Object.entries(COUNTER_METHOD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** `value` is `{ isWalletUsed, counterMethod }`. The counter takes what the wallet leaves due. */
export function PaymentForm({ booking, quoteQuery, adjustments, value, onChange, onCompleted }) {
  const navigation = useNavigation();
  const requestId = useRequestId();
  const mutation = useBookingActionMutation(booking, 'complete');
  const quote = quoteQuery.data;
  const { isWalletUsed, counterMethod } = value;
  const walletSatang = isWalletUsed ? quote.maxWalletSatang : 0;
  const counterSatang = quote.dueSatang - walletSatang;

  function handleSuccess() {
    playSuccessHaptic();
    showToast(joinParts('คิดเงินแล้ว', formatCustomerName(booking.customerName)), {
      label: 'ดูใบเสร็จ',
      onPress: () => navigation.navigate('OperatorBooking', { bookingId: booking.id }),
    });
    onCompleted();
  }

  function handleConfirmPress() {
    const body = { ...adjustments, requestId, walletSatang, counterSatang, counterMethod };
    mutation.mutate(body, { onSuccess: handleSuccess });
  }

  return (
    <>
      {quote.maxWalletSatang > 0 && (
        <WalletOption
          quote={quote}
          isSelected={isWalletUsed}
          onPress={() => onChange({ ...value, isWalletUsed: !isWalletUsed })}
        />
      )}
      {counterSatang > 0 && (
        <>
          <Text variant="strong">
            {walletSatang > 0 ? 'รับเพิ่มอีก' : 'รับเงิน'} {formatSatang(counterSatang)} โดย
          </Text>
          <SegmentedControl
            options={COUNTER_METHOD_OPTIONS}
            value={counterMethod}
            onChange={(method) => onChange({ ...value, counterMethod: method })}
          />
        </>
      )}
      {quote.earnedPoints > 0 && (
        <Row gap="xs" justify="center">
          <Icon name="star-four-points" color="success" size={sizes.iconSmall} />
          <Text variant="caption" color="success">
            ลูกค้าจะได้รับ {formatNumber(quote.earnedPoints)} แต้ม
          </Text>
        </Row>
      )}
      {mutation.isIdle ? (
        <RefetchErrorNotice query={quoteQuery} />
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
      <Button
        needsNetwork
        label={quote.dueSatang > 0 ? 'ยืนยันรับเงิน' : 'ยืนยันเสร็จสิ้น'}
        isLoading={mutation.isPending || quoteQuery.isPlaceholderData}
        onPress={handleConfirmPress}
      />
    </>
  );
}
