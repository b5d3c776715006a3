import { useState } from 'react';

import { BillRows } from './BillRows';
import { PaymentForm } from './PaymentForm';
import { PriceForm } from './PriceForm';
import { VoucherForm } from './VoucherForm';
import { useCheckoutQuoteQuery } from '../../../../api/checkout';
import { useOperatorBookingQuery } from '../../../../api/schedule';
import { Button, Pill, QueryPlaceholder, Row, Sheet } from '../../../../components/ui';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { useDraft } from '../../../../state/drafts';
import { LEVELS } from '../../../loyalty/levels';

const DEFAULT_PAYMENT = { isWalletUsed: true, counterMethod: 'cash' };

/** `level` is null for a guest. */
function CustomerPill({ name, level }) {
  const { label, icon = 'account-outline', tone = 'neutral' } = LEVELS[level] ?? {};
  return (
    <Row>
      <Pill icon={icon} tone={tone} label={joinParts(formatCustomerName(name), label)} />
    </Row>
  );
}

function Checkout({ booking, onCompleted }) {
  const [openEditor, setOpenEditor] = useState(null);
  // `{ finalPriceSatang, priceReason }`, stored so that closing the sheet can't undo an agreed price.
  const [price, setPrice] = useDraft(`checkout:${booking.id}`, {});
  const [voucherCode, setVoucherCode] = useState();
  const [payment, setPayment] = useState(DEFAULT_PAYMENT);
  const { finalPriceSatang } = price;
  const quoteQuery = useCheckoutQuoteQuery(booking.id, { finalPriceSatang, voucherCode });
  const adjustments = { ...price, voucherCode };
  const closeEditor = () => setOpenEditor(null);

  function handlePriceSubmit(newPrice) {
    setPrice(newPrice);
    closeEditor();
  }

  function handleVoucherSubmit(code) {
    setVoucherCode(code);
    closeEditor();
  }

  function handleCompleted() {
    onCompleted();
    setPrice(undefined);
  }

  if (openEditor) {
    return (
      <>
        {openEditor === 'price' ? (
          <PriceForm booking={booking} price={price} onSubmit={handlePriceSubmit} />
        ) : (
          <VoucherForm bookingId={booking.id} onSubmit={handleVoucherSubmit} />
        )}
        <Button variant="text" label="กลับไปหน้าคิดเงิน" onPress={closeEditor} />
      </>
    );
  }
  if (!quoteQuery.data) {
    return <QueryPlaceholder query={quoteQuery} skeletonCount={2} />;
  }
  return (
    <>
      <CustomerPill name={booking.customerName} level={quoteQuery.data.level} />
      <BillRows
        booking={booking}
        quote={quoteQuery.data}
        adjustments={adjustments}
        onEditPrice={() => setOpenEditor('price')}
        onAddVoucher={() => setOpenEditor('voucher')}
        onRemoveVoucher={() => setVoucherCode(undefined)}
      />
      <PaymentForm
        booking={booking}
        quoteQuery={quoteQuery}
        adjustments={adjustments}
        value={payment}
        onChange={setPayment}
        onCompleted={handleCompleted}
      />
    </>
  );
}

/** Takes the payment for `entry`, a `BookingEntry`, and completes it. */
export function CheckoutSheet({ entry, onClose }) {
  const query = useOperatorBookingQuery(entry.id);
  return (
    <Sheet title={entry.queueNo ? `คิดเงิน คิว ${entry.queueNo}` : 'คิดเงิน'} onClose={onClose}>
      {query.data ? (
        <Checkout booking={query.data} onCompleted={onClose} />
      ) : (
        <QueryPlaceholder query={query} skeletonCount={2} />
      )}
    </Sheet>
  );
}
