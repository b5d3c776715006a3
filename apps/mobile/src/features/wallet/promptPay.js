import { anyId } from 'promptparse/generate';

import { formatAccountNumber } from './banks';
import { formatPhone } from '../../lib/phone';

// A mobile number, a national or tax id, or an e-wallet id.
const ID_TYPES_BY_LENGTH = { 10: 'MSISDN', 13: 'NATID', 15: 'EWALLETID' };

const getIdType = (promptpayId) => ID_TYPES_BY_LENGTH[promptpayId.length];

/** Returns the text of the QR code that pays `amountBaht` to `promptpayId`. */
export function createPromptPayPayload(promptpayId, amountBaht) {
  return anyId({ type: getIdType(promptpayId), target: promptpayId, amount: amountBaht });
}

export function formatPromptPayId(promptpayId) {
  return getIdType(promptpayId) === 'MSISDN'
    ? formatPhone(promptpayId)
    : formatAccountNumber(promptpayId);
}
