import { gradients } from '../../theme';

export const STATUS_PILLS = {
  pending_deposit: { label: 'รอมัดจำ', tone: 'warning' },
  confirmed: { label: 'ยืนยันแล้ว', tone: 'primary' },
  waiting: { label: 'กำลังรอคิว', tone: 'action' },
  called: { label: 'ถึงคิวแล้ว', tone: 'success' },
  completed: { label: 'เสร็จสิ้น', tone: 'success' },
  cancelled: { label: 'ยกเลิกแล้ว', tone: 'neutral' },
  no_show: { label: 'ไม่มาตามนัด', tone: 'error' },
};

const GRADIENTS_BY_STATUS = {
  called: gradients.success,
  cancelled: gradients.inactive,
  no_show: gradients.inactive,
};

export const getStatusGradient = (status) => GRADIENTS_BY_STATUS[status] ?? gradients.brand;

export const isBookingActive = ({ status }) =>
  !['completed', 'cancelled', 'no_show'].includes(status);

/** Whether `error` means that the user must choose another time. */
export const isSlotError = (error) => ['slot_taken', 'slot_unavailable'].includes(error?.code);
