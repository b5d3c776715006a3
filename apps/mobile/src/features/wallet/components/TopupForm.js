import { useRef, useState } from 'react';

import { AmountPicker } from './AmountPicker';
import { DiscardDraftButton } from './DiscardDraftButton';
import { HoldNotice } from './HoldNotice';
import { SlipPicker } from './SlipPicker';
import { TopupQuoteNotice } from './TopupQuoteNotice';
import { TopupResult } from './TopupResult';
import { TransferDetails } from './TransferDetails';
import { useSubmitTopupMutation } from '../../../api/topups';
import { Button, ErrorNotice, Footer, ScrollBody, SectionHeader } from '../../../components/ui';
import { playSuccessHaptic } from '../../../lib/haptics';
import { formatBaht } from '../../../lib/money';
import { calculateRequiredBaht, listPresets, topupAmountSchema } from '../topupRules';
import { useTopupDraft } from '../useTopupDraft';

function getSubmitLabel(amountBaht, slip) {
  if (!amountBaht) {
    return 'เลือกจำนวนเงินก่อนส่ง';
  }
  return slip?.image ? `ส่งสลิป ${formatBaht(amountBaht)}` : 'แนบสลิปก่อนส่ง';
}

/** `hold` is the `{ shortfallSatang, expiresAt }` of an unpaid hold, or null. */
export function TopupForm({ storeId, settings, hold }) {
  const draft = useTopupDraft(storeId);
  const mutation = useSubmitTopupMutation(storeId, { onSuccess: draft.discardDraft });
  const scrollRef = useRef(null);
  const [isSlipSheetOpen, setIsSlipSheetOpen] = useState(false);
  const requiredBaht = hold ? calculateRequiredBaht(hold.shortfallSatang) : undefined;
  const amountText = draft.amountText ?? `${requiredBaht ?? ''}`;
  const amountBaht = topupAmountSchema.safeParse(amountText).data;
  const needsSlip = !draft.slip || mutation.error?.code === 'slip_duplicate';

  function handleSlipChange(slip) {
    mutation.reset();
    draft.setSlip(slip);
    if (slip.file) {
      // A hold's default amount is not in the draft yet, and must survive a restart with its slip.
      draft.setAmountText(amountText);
    }
  }

  function handleAttachPress() {
    // The upload's progress and errors are at the end of the form.
    scrollRef.current.scrollToEnd();
    setIsSlipSheetOpen(true);
  }

  function handleSubmit() {
    const body = { requestId: draft.slip.requestId, slipKey: draft.slip.image.key, amountBaht };
    mutation.mutate(body, { onSuccess: playSuccessHaptic });
  }

  if (mutation.isSuccess) {
    return <TopupResult storeId={storeId} submittedEntry={mutation.data} hasHold={hold !== null} />;
  }
  return (
    <>
      <ScrollBody ref={scrollRef}>
        {hold && <HoldNotice hold={hold} />}
        <SectionHeader title="1. เลือกจำนวนเงิน" />
        <AmountPicker
          presets={listPresets(settings.tiers, requiredBaht)}
          amountText={amountText}
          onChange={draft.setAmountText}
        />
        {amountBaht && <TopupQuoteNotice storeId={storeId} amountBaht={amountBaht} />}
        <SectionHeader title="2. โอนเงินให้ร้าน" />
        <TransferDetails settings={settings} amountBaht={amountBaht} />
        <SectionHeader title="3. แนบสลิป" />
        <SlipPicker
          slip={draft.slip}
          isSheetOpen={isSlipSheetOpen}
          onSheetOpenChange={setIsSlipSheetOpen}
          onChange={handleSlipChange}
        />
        <DiscardDraftButton storeId={storeId} />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        {amountBaht && needsSlip ? (
          <Button
            needsNetwork
            icon="image-plus-outline"
            label={draft.slip ? 'แนบสลิปใหม่' : 'โอนแล้ว แนบสลิป'}
            onPress={handleAttachPress}
          />
        ) : (
          <Button
            needsNetwork
            label={getSubmitLabel(amountBaht, draft.slip)}
            disabled={!amountBaht || !draft.slip?.image}
            isLoading={mutation.isPending}
            onPress={handleSubmit}
          />
        )}
      </Footer>
    </>
  );
}
