import path from 'node:path';

const PHOTO_PATH = path.join(__dirname, '../../../apps/mobile/assets/icon.png');

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

export const getGreeting = (page) => page.getByText(/^สวัสดี/);

export const tapButton = (page, name) => getButton(page, name).tap();

/** Starts on the page of a shop from `createShop`. */
export async function openTimeGrid(page) {
  await tapButton(page, 'จอง ตัดผม');
  await page.getByRole('button', { name: 'ช่างฝน' }).tap();
}

export async function selectTime(page, time) {
  await page.getByRole('radio', { name: time }).tap();
  await tapButton(page, 'ถัดไป');
}

/** Starts on the open attach sheet. */
export async function pickPhoto(page) {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'เลือกจากคลังรูป' }).tap();
  await (await chooserEvent).setFiles(PHOTO_PATH);
}

/** Outside LINE. `label` is a link on the stand-in LINE page. */
export async function signInWithLine(page, label) {
  await tapButton(page, 'ล็อกอินด้วย LINE');
  await page.getByRole('link', { name: label }).tap();
}

export async function completeProfile(page, name) {
  await page.getByRole('textbox', { name: 'ชื่อหรือชื่อเล่น' }).fill(name);
  await page.getByRole('textbox', { name: 'เบอร์มือถือ' }).fill('0812345678');
  await tapButton(page, 'เริ่มใช้งาน');
}

export async function signUpWithEmail(page, server, name) {
  await tapButton(page, 'ใช้อีเมล');
  await page.getByRole('textbox', { name: 'อีเมล' }).fill('new@example.com');
  await tapButton(page, 'ส่งรหัส');
  await getHeading(page, 'กรอกรหัสจากอีเมล').waitFor();
  const { code } = await server.api.get('/dev/email-code?email=new@example.com');
  await page.getByRole('textbox', { name: 'รหัส 6 หลัก' }).fill(code);
  await tapButton(page, 'ยืนยันรหัส');
  await completeProfile(page, name);
}

/** Starts on a customer tab. */
export async function signOut(page) {
  await page.getByRole('tab', { name: 'บัญชี' }).tap();
  await tapButton(page, 'ออกจากระบบ');
  await tapButton(page.getByRole('dialog'), 'ออกจากระบบ');
}
