export const STATUS_PILLS = {
  pending_deposit: { label: 'รอมัดจำ', tone: 'warning' },
  confirmed: { label: 'ยืนยันแล้ว', tone: 'primary' },
  waiting: { label: 'กำลังรอคิว', tone: 'action' },
  called: { label: 'ถึงคิวแล้ว', tone: 'success' },
  completed: { label: 'เสร็จสิ้น', tone: 'success' },
  cancelled: { label: 'ยกเลิกแล้ว', tone: 'neutral' },
  no_show: { label: 'ไม่มาตามนัด', tone: 'error' },
};

export const isBookingActive = ({ status }) =>
  !['completed', 'cancelled', 'no_show'].includes(status);

/** Whether `error` means that the user must choose another time. */
export const isSlotError = (error) => ['slot_taken', 'slot_unavailable'].includes(error?.code);
