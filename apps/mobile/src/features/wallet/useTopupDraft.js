/**
 * A slip is `{ file }` until it is uploaded, and then `{ image, requestId }`. The request id belongs
 * to the slip, so that resending a slip creates one top-up, and sending another creates another.
 */
import { useDraft } from '../../state/drafts';

/** The top-up in progress at a store. It survives a restart. */
export function useTopupDraft(storeId) {
  const [amountText, setAmountText] = useDraft(`topup.${storeId}.amount`);
  const [slip, setSlip] = useDraft(`topup.${storeId}.slip`);

  function discardDraft() {
    setAmountText(undefined);
    setSlip(undefined);
  }

  const hasDraft = Boolean(amountText || slip);
  return { amountText, setAmountText, slip, setSlip, hasDraft, discardDraft };
}
