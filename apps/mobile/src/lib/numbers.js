const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';
const numberFormat = new Intl.NumberFormat('en-US');

/** Converts Thai and full-width digits to ASCII. */
export function normalizeDigits(text) {
  return text.normalize('NFKC').replace(/[๐-๙]/g, (digit) => THAI_DIGITS.indexOf(digit));
}

export const extractDigits = (text) => normalizeDigits(text).replace(/\D/g, '');

/** Removes what people type around a number: spaces, thousands separators and the currency. */
export function stripNumberText(text) {
  return normalizeDigits(text).replace(/[\s\u200b฿]|บาท|\.-$|,(?=\d{3}(\D|$))/g, '');
}

/** Returns null unless `text` is a whole number. */
export function parseInteger(text) {
  const digits = stripNumberText(text).match(/^(\d{1,12})(\.0*)?$/)?.[1];
  return digits === undefined ? null : Number(digits);
}

export const formatNumber = (value) => numberFormat.format(value);

/** Returns null for an unknown distance. */
export function formatDistance(meters) {
  if (meters === null) {
    return null;
  }
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000
    ? `${roundedMeters} ม.`
    : `${formatNumber(Math.round(meters / 100) / 10)} กม.`;
}
