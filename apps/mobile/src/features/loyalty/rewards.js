import { formatDateTime, formatShortDate } from '../../lib/dates';
import { formatBaht } from '../../lib/money';
import { formatNumber } from '../../lib/numbers';

export const REWARD_KINDS = {
  discount_baht: {
    label: 'ส่วนลดเป็นบาท',
    icon: 'ticket-confirmation-outline',
    unit: 'บาท',
    exampleTitle: 'ส่วนลด 50 บาท',
  },
  discount_pct: {
    label: 'ส่วนลดเป็นเปอร์เซ็นต์',
    icon: 'sale-outline',
    unit: '%',
    exampleTitle: 'ส่วนลด 10%',
  },
  item: { label: 'สินค้าหรือของแถม', icon: 'gift-outline', exampleTitle: 'เซรั่มบำรุงผม' },
};

export const formatStock = (stock) => `เหลือ ${formatNumber(stock)} สิทธิ์`;

/** Describes a reward or a voucher, whose title is free text. */
export function formatBenefit({ kind, value }) {
  if (kind === 'item') {
    return 'รับของที่ร้าน';
  }
  return `ลดค่าบริการ ${kind === 'discount_pct' ? `${value}%` : formatBaht(value)}`;
}

export function formatVoucherValidity({ status, expiresAt, usedAt }) {
  if (status === 'used') {
    return `ใช้แล้วเมื่อ ${formatDateTime(usedAt)}`;
  }
  return `${status === 'active' ? 'ใช้ได้ถึง' : 'หมดอายุเมื่อ'} ${formatShortDate(expiresAt)}`;
}
