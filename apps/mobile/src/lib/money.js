import { formatNumber, stripNumberText } from './numbers';

const SATANG_PER_BAHT = 100;

export const toSatang = (baht) => baht * SATANG_PER_BAHT;

/** "1,050" or "1,050.50", without a sign. */
export function formatAmount(satang, { alwaysShowSatang = false } = {}) {
  const baht = formatNumber(Math.floor(Math.abs(satang) / SATANG_PER_BAHT));
  const remainder = Math.abs(satang) % SATANG_PER_BAHT;
  return remainder > 0 || alwaysShowSatang ? `${baht}.${`${remainder}`.padStart(2, '0')}` : baht;
}

/** "฿1,050" or "-฿100" */
export const formatSatang = (satang, options) =>
  `${satang < 0 ? '-' : ''}฿${formatAmount(satang, options)}`;

/** "+฿1,050" or "-฿100" */
export const formatSatangChange = (satang) => `${satang > 0 ? '+' : ''}${formatSatang(satang)}`;

export const formatBaht = (baht) => formatSatang(toSatang(baht));

export function formatServicePrice({ priceBaht, isStartingPrice }) {
  return isStartingPrice ? `เริ่มต้น ${formatBaht(priceBaht)}` : formatBaht(priceBaht);
}

/** Converts baht as typed to satang, without floating point. Returns null for any other text. */
export function parseSatang(text) {
  const match = stripNumberText(text).match(/^(\d{1,12})(?:\.(\d{0,2}))?$/);
  return match && toSatang(Number(match[1])) + Number((match[2] ?? '').padEnd(2, '0'));
}
