import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { createShop } from '../support/factories';
import { parseTime } from '../support/server';

const LIST_PATH = '/Operator/Promotions';
const COMPOSER_PATH = '/Operator/EditPromotion';
const REVIEWS_PATH = '/Operator/StoreReviews';

captureScreen('promotions', async ({ page, openApp, seed }) => {
  await seed.owner.post(`/stores/${seed.store.id}/promotions`, {
    title: 'ตรุษจีนนี้ ทำสีผมพร้อมทรีตเมนต์ รับอั่งเปาส่วนลด 300 บาท',
    startsAt: parseTime('00:00', '2027-02-01'),
    endsAt: parseTime('00:00', '2027-02-08'),
  });
  await openApp(LIST_PATH, 'owner');
  await waitForText(page, 'รอวันเริ่ม');
});

captureScreen('promotions-empty', async ({ page, openApp, server }) => {
  await openApp(LIST_PATH, (await createShop(server)).owner.login);
  await waitForText(page, 'ยังไม่มีโปรโมชัน');
});

captureScreen('promotions-loading', async ({ page, openApp }) => {
  await stallRequests(page, /\/promotions/);
  await openApp(LIST_PATH, 'owner');
  await waitForText(page, 'ผู้ติดตาม');
});

captureScreen('promotions-error', async ({ page, openApp }) => {
  await failRequests(page, /\/promotions/);
  await openApp(LIST_PATH, 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('promotion-delete-dialog', async ({ page, openApp }) => {
  await openApp(LIST_PATH, 'owner');
  await tapButton(page, /^ลบ/);
});

captureScreen('promotion-edit', async ({ page, openApp }) => {
  await openApp(LIST_PATH, 'owner');
  await tapButton(page, /^แก้ไข/);
  await waitForText(page, 'ตัวอย่างที่ลูกค้าเห็น');
});

captureScreen('promotion-preview', async ({ page, openApp }) => {
  await openApp(COMPOSER_PATH, 'owner');
  await page.getByLabel('ชื่อโปรโมชัน').fill('ทำสีผมวันธรรมดา ลด 15%');
  await page.getByText('ลูกค้าที่กดหัวใจ').scrollIntoViewIfNeeded();
});

captureScreen('promotion-invalid', async ({ page, openApp }) => {
  await openApp(COMPOSER_PATH, 'owner');
  await tapButton(page, 'เผยแพร่โปรโมชัน');
  await waitForText(page, 'กรุณาตั้งชื่อโปรโมชัน');
});

captureScreen('promotion-dates', async ({ page, openApp }) => {
  await openApp(COMPOSER_PATH, 'owner');
  await tapButton(page, 'ช่วงวันที่');
});

captureScreen('store-reviews', async ({ page, openApp }) => {
  await openApp(REVIEWS_PATH, 'owner');
  await waitForText(page, 'ตอบกลับ');
});

captureScreen('store-reviews-empty', async ({ page, openApp, server }) => {
  await openApp(REVIEWS_PATH, (await createShop(server)).owner.login);
  await waitForText(page, 'ยังไม่มีรีวิว');
});

captureScreen('store-reviews-reply', async ({ page, openApp }) => {
  await openApp(REVIEWS_PATH, 'owner');
  await tapButton(page, 'ตอบกลับ');
  await waitForText(page, 'คำตอบของร้าน');
});

captureScreen('store-reviews-reply-not-loaded', async ({ page, openApp }) => {
  await openApp('/Operator/ReviewReply?reviewId=unknown', 'owner');
  await waitForText(page, 'กรุณาเลือกรีวิวอีกครั้ง');
});
