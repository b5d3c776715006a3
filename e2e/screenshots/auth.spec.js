import { captureScreen, tapButton, waitForText } from './capture';

captureScreen('auth-sign-in', async ({ page, openApp }) => {
  await openApp('/');
  await waitForText(page, 'ดูร้านก่อน');
});

captureScreen('auth-email-invalid', async ({ page, openApp }) => {
  await openApp('/sign-in/email');
  await page.getByRole('textbox').fill('mali@');
  await tapButton(page, 'ส่งรหัส');
  await waitForText(page, 'กรุณากรอกอีเมลให้ครบ');
});

captureScreen('auth-email-code', async ({ page, openApp }) => {
  await openApp('/sign-in/email');
  await page.getByRole('textbox').fill('mali@example.com');
  await tapButton(page, 'ส่งรหัส');
  await waitForText(page, 'กรอกรหัสจากอีเมล');
});

captureScreen('auth-profile', async ({ page, openApp }) => {
  await openApp('/', 'new-user');
  await page.getByLabel('ชื่อหรือชื่อเล่น').fill('ที่นี่ น้ำผึ้ง ปั๊ม ญี่ปุ่น กตัญญู');
  await page.getByLabel('เบอร์มือถือ').fill('021234567');
  await tapButton(page, 'เริ่มใช้งาน');
  await waitForText(page, 'กรุณากรอกเบอร์มือถือ');
});
