import { AmountPicker } from './AmountPicker';
import { DiscardDraftButton } from './DiscardDraftButton';
import { SlipPicker } from './SlipPicker';
import { TopupQuoteNotice } from './TopupQuoteNotice';
import { TopupSuccess } from './TopupSuccess';
import { TransferDetails } from './TransferDetails';
import { useSubmitTopupMutation } from '../../../api/topups';
import {
  Button,
  ErrorNotice,
  Footer,
  Notice,
  ScrollBody,
  SectionHeader,
} from '../../../components/ui';
import { playSuccessHaptic } from '../../../lib/haptics';
import { formatBaht, formatSatang } from '../../../lib/money';
import { calculateRequiredBaht, listPresets, topupAmountSchema } from '../topupRules';
import { useTopupDraft } from '../useTopupDraft';

function getSubmitLabel(amountBaht, slip) {
  if (!amountBaht) {
    return 'เลือกจำนวนเงินก่อนส่ง';
  }
  return slip?.image ? `ส่งสลิป ${formatBaht(amountBaht)}` : 'แนบสลิปก่อนส่ง';
}

/** `shortfallSatang` is what an unpaid hold lacks, or 0 if there is none. */
export function TopupForm({ storeId, settings, shortfallSatang }) {
  const draft = useTopupDraft(storeId);
  const mutation = useSubmitTopupMutation(storeId, { onSuccess: draft.discardDraft });
  const hasHold = shortfallSatang > 0;
  const requiredBaht = hasHold ? calculateRequiredBaht(shortfallSatang) : undefined;
  const amountText = draft.amountText ?? `${requiredBaht ?? ''}`;
  const amountBaht = topupAmountSchema.safeParse(amountText).data;

  function handleSlipChange(slip) {
    mutation.reset();
    draft.setSlip(slip);
    if (slip.file) {
      // A hold's default amount is not in the draft yet, and must survive a restart with its slip.
      draft.setAmountText(amountText);
    }
  }

  function handleSubmit() {
    const body = { requestId: draft.slip.requestId, slipKey: draft.slip.image.key, amountBaht };
    mutation.mutate(body, { onSuccess: playSuccessHaptic });
  }

  if (mutation.isSuccess) {
    return <TopupSuccess storeId={storeId} submittedEntry={mutation.data} hasHold={hasHold} />;
  }
  return (
    <>
      <ScrollBody>
        {hasHold && (
          <Notice
            tone="warning"
            icon="timer-sand"
            title={`มัดจำยังขาดอีก ${formatSatang(shortfallSatang)}`}
          >
            เติมอย่างน้อยเท่ายอดนี้ หากร้านอนุมัติทันเวลา การจองจะยืนยันเอง
          </Notice>
        )}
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
        <SlipPicker slip={draft.slip} onChange={handleSlipChange} />
        <DiscardDraftButton storeId={storeId} />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        <Button
          needsNetwork
          label={getSubmitLabel(amountBaht, draft.slip)}
          disabled={!amountBaht || !draft.slip?.image}
          isLoading={mutation.isPending}
          onPress={handleSubmit}
        />
      </Footer>
    </>
  );
}
