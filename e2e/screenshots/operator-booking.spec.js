import { captureScreen, tapButton, waitForText } from './capture';

const captureBooking = captureScreen.extend({
  /** `openBooking(predicate)` opens the first matching entry of tomorrow's schedule. */
  async openBooking({ page, openApp, seed }, provide) {
    const { entries } = await seed.owner.get(
      `/branches/${seed.branch.id}/schedule?date=2027-01-16`,
    );
    await provide(async (predicate = ({ customerName }) => customerName === 'ตาล') => {
      await openApp(`/Operator/OperatorBooking?bookingId=${entries.find(predicate).id}`, 'owner');
      await waitForText(page, 'แชทกับลูกค้า');
    });
  },
});

async function cancelBooking(page) {
  await tapButton(page, 'ยกเลิกนัด');
  await tapButton(page, 'ร้านปิด', 'radio');
  await tapButton(page, 'ยืนยันการยกเลิก');
  await waitForText(page, 'ยกเลิกนัดแล้ว');
}

captureBooking('operator-booking', async ({ openBooking }) => {
  await openBooking();
});

captureBooking('operator-booking-hold', async ({ openBooking }) => {
  await openBooking(({ status }) => status === 'pending_deposit');
});

captureScreen('operator-booking-waiting', async ({ page, openApp }) => {
  await openApp('/Operator/OperatorTabs/Queue', 'owner');
  await tapButton(page, 'คุณมะลิ');
  await waitForText(page, 'แชทกับลูกค้า');
});

captureBooking('operator-booking-cancel', async ({ page, openBooking }) => {
  await openBooking();
  await tapButton(page, 'ยกเลิกนัด');
  await tapButton(page, 'ยืนยันการยกเลิก');
});

captureBooking('operator-booking-phone-prompt', async ({ page, openBooking }) => {
  await openBooking();
  await cancelBooking(page);
});

captureBooking('operator-booking-cancelled', async ({ page, openBooking }) => {
  await openBooking();
  await cancelBooking(page);
  await tapButton(page, 'ไม่ต้องโทร');
});

captureBooking('operator-booking-move', async ({ page, openBooking }) => {
  await openBooking();
  await tapButton(page, 'เลื่อนนัด');
  await tapButton(page, '15:30', 'radio');
});

captureBooking('operator-booking-reassign', async ({ page, openBooking }) => {
  await openBooking();
  await tapButton(page, 'เปลี่ยนผู้ให้บริการ');
  await waitForText(page, 'เปลี่ยนเป็น');
});

captureBooking('operator-booking-reassign-none', async ({ page, openBooking }) => {
  await openBooking(({ customerName }) => customerName === 'ขวัญ');
  await tapButton(page, 'เปลี่ยนผู้ให้บริการ');
  await waitForText(page, 'ไม่มีผู้ให้บริการคนอื่น');
});

captureScreen('operator-booking-no-show', async ({ page, openApp }) => {
  await openApp('/Operator/OperatorTabs/Queue', 'owner');
  await tapButton(page, 'คุณนิด');
  await waitForText(page, 'รายละเอียดนัด');
  await tapButton(page, 'ไม่มาตามนัด');
  await tapButton(page, 'ยืนยันว่าไม่มา');
  await waitForText(page, 'บันทึกว่าไม่มาตามนัดแล้ว');
});
