import { captureScreen, tapButton, waitForText } from './capture';
import { BRANCH_POSITION, buildHours, createUser } from '../support/factories';

const STORE = { name: 'เรือนไม้ นวดแผนไทยและสปาเพื่อสุขภาพ', category: 'massage' };
const BODIES_BY_RESOURCE = {
  branches: {
    name: 'สาขาหลัก',
    address: '55 ถนนสุขุมวิท',
    phone: '021234567',
    hours: buildHours('14:00', '02:00'),
    slotMinutes: 30,
    ...BRANCH_POSITION,
  },
  services: { name: 'นวดไทย', priceBaht: 500, durationMin: 60 },
};

/** `openNewStore(routeName, resources)` opens a route for a store with one row of each resource. */
const captureOnboarding = captureScreen.extend({
  async openNewStore({ openApp, server }, provide) {
    await provide(async (routeName, resources = []) => {
      const owner = await createUser(server);
      const store = await owner.post('/stores', STORE);
      for (const resource of resources) {
        await owner.post(`/stores/${store.id}/${resource}`, BODIES_BY_RESOURCE[resource]);
      }
      await openApp(`/Operator/${routeName}?storeId=${store.id}`, owner.login);
    });
  },
});

captureOnboarding('onboarding-store', async ({ page, openApp }) => {
  await openApp('/Operator/CreateStore', 'customer');
  await waitForText(page, 'ชื่อร้าน');
});

captureOnboarding('onboarding-store-invalid', async ({ page, openApp }) => {
  await openApp('/Operator/CreateStore', 'customer');
  await tapButton(page, 'ถัดไป');
  await waitForText(page, 'กรุณากรอกชื่อร้าน');
});

captureOnboarding('onboarding-store-category', async ({ page, openNewStore }) => {
  await openNewStore('CreateStore');
  await tapButton(page, 'ประเภทร้าน');
  await waitForText(page, 'ทำเล็บ');
});

captureOnboarding('onboarding-branch', async ({ page, openNewStore }) => {
  await openNewStore('FirstBranch');
  await waitForText(page, 'ชื่อสาขา');
});

captureOnboarding('onboarding-branch-invalid', async ({ page, openNewStore }) => {
  await openNewStore('FirstBranch');
  await tapButton(page, 'ถัดไป');
  await page.getByText('กรุณาปักหมุด').scrollIntoViewIfNeeded();
});

captureOnboarding('onboarding-branch-location-denied', async ({ page, context, openNewStore }) => {
  await context.clearPermissions();
  await openNewStore('FirstBranch');
  await tapButton(page, 'ค้นหาตำแหน่งร้าน');
  await tapButton(page, 'ใช้ตำแหน่งปัจจุบัน');
  await waitForText(page, 'ยังไม่ได้รับอนุญาต');
});

captureOnboarding('onboarding-service', async ({ page, openNewStore }) => {
  await openNewStore('FirstService', ['branches']);
  await waitForText(page, 'ชื่อบริการ');
});

captureOnboarding('onboarding-staff', async ({ page, openNewStore }) => {
  await openNewStore('FirstStaff', ['branches', 'services']);
  await waitForText(page, 'วันทำงาน');
});

captureOnboarding('onboarding-staff-no-service', async ({ page, openNewStore }) => {
  await openNewStore('FirstStaff', ['branches']);
  await waitForText(page, 'ร้านยังไม่มีบริการ');
});

captureOnboarding('onboarding-ready', async ({ page, openNewStore }) => {
  await openNewStore('FirstStaff', ['branches', 'services']);
  await page.getByLabel('ชื่อผู้ให้บริการ').fill('หมอนิด');
  await tapButton(page, 'เปิดรับจอง');
  await waitForText(page, 'ร้านพร้อมรับจองแล้ว');
});

captureOnboarding('setup-checklist', async ({ page, openNewStore }) => {
  await openNewStore('OperatorTabs', ['branches']);
  await waitForText(page, 'เหลืออีก 2 ขั้นตอน');
});

captureOnboarding('branches-empty', async ({ page, openNewStore }) => {
  await openNewStore('Branches');
  await waitForText(page, 'ยังไม่มีสาขา');
});

captureOnboarding('services-empty', async ({ page, openNewStore }) => {
  await openNewStore('Services');
  await waitForText(page, 'ยังไม่มีบริการ');
});

captureOnboarding('staff-list-empty', async ({ page, openNewStore }) => {
  await openNewStore('StaffList');
  await waitForText(page, 'ยังไม่มีผู้ให้บริการ');
});

captureOnboarding('availability-no-branch', async ({ page, openNewStore }) => {
  await openNewStore('Availability');
  await waitForText(page, 'ร้านยังไม่มีสาขา');
});
