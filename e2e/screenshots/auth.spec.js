import { captureScreen, tapButton, waitForText } from './capture';

async function submitEmail(page, email) {
  await page.getByRole('textbox').fill(email);
  await tapButton(page, 'ส่งรหัส');
}

captureScreen('auth-sign-in', async ({ page, openApp }) => {
  await openApp('/');
  await waitForText(page, 'ดูร้านก่อน');
});

captureScreen('auth-email-invalid', async ({ page, openApp }) => {
  await openApp('/sign-in/email');
  await submitEmail(page, 'mali@');
  await waitForText(page, 'กรุณากรอกอีเมลให้ครบ');
});

captureScreen('auth-email-code', async ({ page, openApp }) => {
  await openApp('/sign-in/email');
  await submitEmail(page, 'mali@example.com');
  await waitForText(page, 'กรอกรหัสจากอีเมล');
});

captureScreen('auth-email-code-wrong', async ({ page, openApp, server }) => {
  await openApp('/sign-in/email');
  await submitEmail(page, 'mali@example.com');
  await waitForText(page, 'กรอกรหัสจากอีเมล');
  const { code } = await server.api.get('/dev/email-code?email=mali@example.com');
  await page.getByLabel('รหัส 6 หลัก').fill(code.replace(/\d/g, (digit) => 9 - digit));
  await tapButton(page, 'ยืนยันรหัส');
  await waitForText(page, 'รหัสไม่ถูกต้อง');
});

captureScreen('auth-profile', async ({ page, openApp }) => {
  await openApp('/', 'new-user');
  await page.getByLabel('ชื่อหรือชื่อเล่น').fill('ที่นี่ น้ำผึ้ง ปั๊ม ญี่ปุ่น กตัญญู');
  await page.getByLabel('เบอร์มือถือ').fill('021234567');
  await tapButton(page, 'เริ่มใช้งาน');
  await waitForText(page, 'กรุณากรอกเบอร์มือถือ');
});

for (const [screenName, tabLabel] of Object.entries({
  bookings: 'การจอง',
  wallets: 'กระเป๋า',
  chats: 'แชท',
  account: 'บัญชี',
})) {
  captureScreen(`${screenName}-guest`, async ({ page, openApp }) => {
    await openApp('/');
    await tapButton(page, 'ดูร้านก่อน');
    await tapButton(page, tabLabel, 'tab');
    await waitForText(page, 'คุณยังไม่ได้เข้าสู่ระบบ');
  });
}
