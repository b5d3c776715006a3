import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { createShop } from '../support/factories';
import { parseTime } from '../support/server';

const TIME_OFF_URL = '**/time-off';

async function createAbsences({ owner, branch, staff }) {
  const dates = ['2027-02-06', '2027-02-07', '2027-02-08'];
  await owner.patch(`/branches/${branch.id}/closed-dates`, { dates, isClosed: true });
  const staffMember = staff.find(({ branchId }) => branchId === branch.id);
  await owner.post(`/branches/${branch.id}/staff/${staffMember.id}/time-off`, {
    start: parseTime('00:00', '2027-01-25'),
    end: parseTime('00:00', '2027-01-28'),
  });
}

captureScreen('availability', async ({ page, openApp, seed }) => {
  await createAbsences(seed);
  await openApp('/Operator/Availability', 'owner');
  await waitForText(page, '27 ม.ค.');
});

captureScreen('availability-empty', async ({ page, openApp, server }) => {
  await openApp('/Operator/Availability', (await createShop(server)).owner.login);
  await waitForText(page, 'ยังไม่มีใครลา');
});

captureScreen('availability-loading', async ({ page, openApp }) => {
  await stallRequests(page, TIME_OFF_URL);
  await openApp('/Operator/Availability', 'owner');
  await waitForText(page, 'วันลาของผู้ให้บริการ');
});

captureScreen('availability-error', async ({ page, openApp }) => {
  await failRequests(page, TIME_OFF_URL);
  await openApp('/Operator/Availability', 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('availability-closed-dates', async ({ page, openApp }) => {
  await openApp('/Operator/Availability', 'owner');
  await tapButton(page, 'เพิ่มวันหยุด');
  await tapButton(page, '25 ม.ค.', 'checkbox');
  await tapButton(page, '28 ม.ค.', 'checkbox');
});

captureScreen('availability-delete', async ({ page, openApp, seed }) => {
  await createAbsences(seed);
  await openApp('/Operator/Availability', 'owner');
  await tapButton(page, 'ลบวันลา');
  await waitForText(page, 'ลบวันลานี้?');
});

captureScreen('time-off', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/AddTimeOff?branchId=${seed.branch.id}`, 'owner');
  await tapButton(page, 'ผู้ให้บริการ');
  await tapButton(page, 'ช่างฝน', 'radio');
  await tapButton(page, 'บางช่วงเวลา', 'tab');
  await tapButton(page, 'วันที่ลา');
  await tapButton(page, '25 ม.ค.', 'checkbox');
});

captureScreen('time-off-invalid', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/AddTimeOff?branchId=${seed.branch.id}`, 'owner');
  await tapButton(page, 'บันทึก');
  await waitForText(page, 'กรุณาเลือกวันที่ลา');
});
