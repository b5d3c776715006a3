import { formatSatang } from '../../lib/money';

export const ENTRY_TYPES = {
  topup: { label: 'เติมเงิน', icon: 'plus' },
  payment: { label: 'จ่ายค่าบริการ', icon: 'receipt-text-outline' },
  deposit: { label: 'มัดจำการจอง', icon: 'calendar-check-outline' },
  refund: { label: 'คืนเงินเข้ากระเป๋า', icon: 'cash-refund' },
  adjustment: { label: 'ร้านปรับยอดเงิน', icon: 'pencil-outline' },
  payout: { label: 'ร้านโอนเงินคืน', icon: 'bank-transfer-out' },
};

export const TOPUP_STATUSES = {
  pending: { label: 'รอตรวจสลิป', icon: 'timer-sand', tone: 'warning' },
  approved: { label: 'อนุมัติแล้ว', icon: 'check', tone: 'success' },
  rejected: { label: 'ไม่อนุมัติ', icon: 'close', tone: 'error' },
};

/** Whether `entry` counts towards the balance. */
export const isSettled = (entry) => ['approved', 'done'].includes(entry.status);

/** "เติมเงิน ฿1,000" or "มัดจำการจอง" */
export function formatEntryTitle({ type, transferredSatang }) {
  const { label } = ENTRY_TYPES[type];
  return type === 'topup' ? `${label} ${formatSatang(transferredSatang)}` : label;
}
