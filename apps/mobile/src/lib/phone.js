import { extractDigits } from './numbers';

/** Reduces a number as typed, or in E.164, to its national digits. */
export const toNationalDigits = (text) => extractDigits(text).replace(/^660?/, '0');

export const isMobileNumber = (digits) => /^0[689]\d{8}$/.test(digits);

export const isLandlineNumber = (digits) => /^0[2-57]\d{7}$/.test(digits);

/** "081-234-5678", "02-123-4567" or "053-123-456" */
export function formatPhone(phone) {
  return toNationalDigits(phone).replace(/^(02|\d{3})(\d{3})(\d+)$/, '$1-$2-$3');
}
