import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { scrollToText } from './scrolling';

const UPLOAD_URL = /\/media\?purpose=photo/;

async function pickPhoto(page) {
  await tapButton(page, 'เพิ่มรูป');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'เลือกไฟล์');
  await (await fileChooser).setFiles(require.resolve('@tamnat/mobile/assets/icon.png'));
}

captureScreen('edit-store', async ({ page, openApp }) => {
  await openApp('/Operator/EditStore', 'owner');
  await waitForText(page, 'ชื่อร้าน');
});

captureScreen('edit-store-offline', async ({ page, context, openApp }) => {
  await openApp('/Operator/EditStore', 'owner');
  await page.getByText('จาก 12 รูป').scrollIntoViewIfNeeded();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await waitForText(page, 'ไม่มีอินเทอร์เน็ต');
});

captureScreen('edit-store-photo', async ({ page, openApp }) => {
  await openApp('/Operator/EditStore', 'owner');
  await tapButton(page, 'แก้ไขรูปที่ 2');
  await waitForText(page, 'ใช้เป็นรูปปก');
});

captureScreen('edit-store-uploading', async ({ page, openApp }) => {
  await stallRequests(page, UPLOAD_URL);
  await openApp('/Operator/EditStore', 'owner');
  await pickPhoto(page);
  await waitForText(page, /^0%$/);
});

captureScreen('edit-store-upload-failed', async ({ page, openApp }) => {
  await failRequests(page, UPLOAD_URL);
  await openApp('/Operator/EditStore', 'owner');
  await pickPhoto(page);
  await page.getByText('ยกเลิกรูปนี้').scrollIntoViewIfNeeded();
});

captureScreen('edit-store-discard', async ({ page, openApp }) => {
  await openApp('/Operator/EditStore', 'owner');
  await page.getByLabel('ชื่อร้าน').fill('ใบเตย ซาลอน');
  await tapButton(page, 'ย้อนกลับ');
  await waitForText(page, 'ออกโดยไม่บันทึก?');
});

captureScreen('branches', async ({ page, openApp, seed }) => {
  await seed.owner.post(`/stores/${seed.store.id}/branches`, {
    ...seed.branch,
    name: 'สาขาศูนย์การค้าริมแม่น้ำเจ้าพระยา ชั้น 3',
    address: '299 ถนนเจริญนคร คลองสาน กรุงเทพฯ',
  });
  await openApp('/Operator/Branches', 'owner');
  await waitForText(page, 'ยังไม่มีผู้ให้บริการ');
});

captureScreen('edit-branch', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/EditBranch?branchId=${seed.branch.id}`, 'owner');
  await waitForText(page, 'หมุดอยู่แถว');
});

captureScreen('edit-branch-hours', async ({ page, openApp, seed }) => {
  const hours = [2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    open: '11:00',
    close: '02:00',
    breakStart: '17:00',
    breakEnd: '18:00',
  }));
  await seed.owner.put(`/branches/${seed.branch.id}`, { ...seed.branch, hours });
  await openApp(`/Operator/EditBranch?branchId=${seed.branch.id}`, 'owner');
  await scrollToText(page, 'เวลาเปิด-ปิด');
});

captureScreen('edit-branch-hours-invalid', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/EditBranch?branchId=${seed.branch.id}`, 'owner');
  await tapButton(page, 'บางวันเปิดคนละเวลา');
  await tapButton(page, 'บันทึก');
  await page.getByText('กรุณาเลือกวันที่เปิด').scrollIntoViewIfNeeded();
});

captureScreen('edit-branch-time', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/EditBranch?branchId=${seed.branch.id}`, 'owner');
  await tapButton(page, 'เวลาปิด');
  await waitForText(page, 'ชั่วโมง');
});

captureScreen('services', async ({ page, openApp, seed }) => {
  const url = `/stores/${seed.store.id}/services`;
  await seed.owner.post(url, {
    name: 'ยืดผมถาวรสูตรญี่ปุ่นพร้อมทรีตเมนต์น้ำผึ้ง',
    priceBaht: 3500,
    durationMin: 210,
  });
  await seed.owner.post(url, { name: 'เกล้าผม', priceBaht: 800, durationMin: 45, active: false });
  await openApp('/Operator/Services', 'owner');
  await waitForText(page, 'เพิ่มบริการ');
});

captureScreen('edit-service', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/EditService?serviceId=${seed.services[2].id}`, 'owner');
  await waitForText(page, 'ชื่อบริการ');
});

captureScreen('edit-service-staff', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/EditService?serviceId=${seed.services[2].id}`, 'owner');
  await scrollToText(page, 'ใครทำบริการนี้');
});

captureScreen('edit-service-invalid', async ({ page, openApp }) => {
  await openApp('/Operator/EditService', 'owner');
  await tapButton(page, 'บันทึก');
  await waitForText(page, 'กรุณากรอกชื่อบริการ');
});

captureScreen('staff-list', async ({ page, openApp }) => {
  await openApp('/Operator/StaffList', 'owner');
  await waitForText(page, 'เพิ่มผู้ให้บริการ');
});

captureScreen('edit-staff', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/EditStaff?staffId=${seed.staff[0].id}`, 'owner');
  await waitForText(page, 'วันทำงาน');
});

captureScreen('edit-staff-portfolio', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/EditStaff?staffId=${seed.staff[0].id}`, 'owner');
  await scrollToText(page, 'รูปผลงาน (ไม่บังคับ)');
});

captureScreen('edit-staff-invalid', async ({ page, openApp }) => {
  await openApp('/Operator/EditStaff', 'owner');
  await tapButton(page, 'ล้างที่เลือก');
  await tapButton(page, 'บันทึก');
  await waitForText(page, 'กรุณากรอกชื่อผู้ให้บริการ');
});
