import { captureScreen, tapButton, waitForText } from './capture';
import { createUser } from '../support/factories';

captureScreen('account', async ({ page, openApp }) => {
  await openApp('/account', 'owner');
  await waitForText(page, 'เข้าโหมดร้าน');
});

captureScreen('account-sign-out-dialog', async ({ page, openApp }) => {
  await openApp('/account', 'customer');
  await tapButton(page, 'ออกจากระบบ');
});

captureScreen('account-edit', async ({ page, openApp }) => {
  await openApp('/account/edit', 'customer');
  await waitForText(page, 'เบอร์มือถือ');
});

captureScreen('account-discard-dialog', async ({ page, openApp }) => {
  await openApp('/account/edit', 'customer');
  await page.getByLabel('ชื่อหรือชื่อเล่น').fill('มะลิวัลย์');
  await tapButton(page, 'ย้อนกลับ');
  await waitForText(page, 'กรอกต่อ');
});

captureScreen('account-deletion-blocked', async ({ page, openApp }) => {
  await openApp('/account/delete', 'customer');
  await waitForText(page, 'ต้องจัดการก่อนลบบัญชี');
});

captureScreen('account-deletion-dialog', async ({ page, openApp, server }) => {
  await openApp('/account/delete', (await createUser(server)).login);
  await tapButton(page, 'ลบบัญชีถาวร');
});

captureScreen('account-privacy-notice', async ({ page, openApp }) => {
  await openApp('/privacy');
  await waitForText(page, 'ข้อมูลที่เราเก็บ');
});

captureScreen('account-about', async ({ page, openApp }) => {
  await openApp('/about');
  await waitForText(page, 'GeoNames');
});
