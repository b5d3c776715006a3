import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { createShop, createUser } from '../support/factories';

/** Only a rejected slip can be submitted again. */
async function downloadSlip(server, { customer, store }, status = 'rejected') {
  const { items } = await customer.get(`/me/stores/${store.id}/wallet-entries`);
  const response = await fetch(
    server.url + items.find((entry) => entry.status === status).slip.url,
  );
  return Buffer.from(await response.arrayBuffer());
}

async function attachSlip(page, buffer) {
  await tapButton(page, '฿1,000', 'radio');
  await tapButton(page, 'เลือกรูปหรือถ่ายสลิป');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'เลือกจากคลังรูป');
  await (await fileChooser).setFiles({ name: 'slip.jpg', mimeType: 'image/jpeg', buffer });
}

captureScreen('wallets', async ({ page, openApp }) => {
  await openApp('/wallets', 'customer');
  await waitForText(page, 'สมาชิกโกลด์');
});

captureScreen('wallets-empty', async ({ page, openApp }) => {
  await openApp('/wallets', 'owner');
  await waitForText(page, 'ยังไม่มีกระเป๋าเงิน');
});

captureScreen('wallets-loading', async ({ page, openApp }) => {
  await stallRequests(page, '**/me/store-accounts*');
  await openApp('/wallets', 'customer');
  await waitForText(page, 'กระเป๋าของฉัน');
});

captureScreen('wallet', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}`, 'customer');
  await waitForText(page, 'รอตรวจสลิป');
});

captureScreen('wallet-offline', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}`, 'customer');
  await waitForText(page, 'ไม่อนุมัติ');
  await page.context().setOffline(true);
  await waitForText(page, 'ไม่มีอินเทอร์เน็ต');
});

captureScreen('wallet-error', async ({ page, openApp, seed }) => {
  await failRequests(page, '**/wallet-entries*');
  await openApp(`/wallets/${seed.store.id}`, 'customer');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('wallet-empty', async ({ page, openApp, server }) => {
  const name = 'ศูนย์ความงามและสุขภาพเส้นผมครบวงจร น้ำผึ้งพระจันทร์ ญี่ปุ่นสไตล์';
  const { store } = await createShop(server, { store: { name } });
  await openApp(`/wallets/${store.id}`, 'customer');
  await waitForText(page, 'ยังไม่มีรายการ');
});

captureScreen('wallet-draft', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}`, 'customer');
  await tapButton(page, 'เติมเงิน');
  await tapButton(page, '฿500', 'radio');
  await tapButton(page, 'ย้อนกลับ');
  await waitForText(page, 'ทำรายการต่อ');
});

for (const [status, rowText] of Object.entries({ approved: 'รวมโบนัส', rejected: 'ไม่อนุมัติ' })) {
  captureScreen(`wallet-entry-${status}`, async ({ page, openApp, seed }) => {
    await openApp(`/wallets/${seed.store.id}`, 'customer');
    await tapButton(page, rowText);
    await waitForText(page, 'ดูสลิป');
  });
}

captureScreen('wallet-entry-slip', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}`, 'customer');
  await tapButton(page, 'รอตรวจสลิป');
  await tapButton(page, 'ดูสลิป');
});

captureScreen('topup', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
  await tapButton(page, '฿1,000', 'radio');
  await waitForText(page, '฿1,050');
});

captureScreen('topup-save-qr', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
  await tapButton(page, '฿1,000', 'radio');
  await tapButton(page, 'บันทึกรูป QR');
  await page.locator('img[src^="data:image/png"]').waitFor();
});

captureScreen('topup-invalid-amount', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
  await tapButton(page, 'อื่น ๆ', 'radio');
  await page.getByLabel('จำนวนเงิน', { exact: true }).fill('60000');
});

captureScreen('topup-hold', async ({ page, openApp, server, seed }) => {
  const { login } = await createUser(server);
  const query = 'shortfallSatang=10000&holdExpiresAt=2027-01-15T07:07:00Z';
  await openApp(`/wallets/${seed.store.id}/topup?${query}`, login);
  await waitForText(page, 'ได้รับ ฿100');
});

captureScreen('topup-unavailable', async ({ page, openApp, server }) => {
  await openApp(`/wallets/${(await createShop(server)).store.id}/topup`, 'customer');
  await waitForText(page, 'แชทกับร้าน');
});

captureScreen('topup-discard-dialog', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
  await tapButton(page, '฿500', 'radio');
  await tapButton(page, 'ล้างรายการนี้');
});

for (const [state, interceptRequests, expectedText] of [
  ['uploading', stallRequests, 'กำลังแนบสลิป'],
  ['upload-error', failRequests, 'เชื่อมต่อไม่ได้'],
]) {
  captureScreen(`topup-${state}`, async ({ page, openApp, server, seed }) => {
    await interceptRequests(page, /purpose=slip/);
    await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
    await attachSlip(page, await downloadSlip(server, seed));
    await waitForText(page, expectedText);
    await page.getByText('ล้างรายการนี้').scrollIntoViewIfNeeded();
  });
}

captureScreen('topup-attached', async ({ page, openApp, server, seed }) => {
  await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
  await attachSlip(page, await downloadSlip(server, seed));
  await waitForText(page, 'แนบสลิปแล้ว');
  await page.getByText('ล้างรายการนี้').scrollIntoViewIfNeeded();
});

captureScreen('topup-duplicate-slip', async ({ page, openApp, server, seed }) => {
  await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
  await attachSlip(page, await downloadSlip(server, seed, 'pending'));
  await tapButton(page, 'ส่งสลิป');
  await waitForText(page, 'สลิปนี้เคยส่งให้ร้านแล้ว');
});

captureScreen('topup-success', async ({ page, openApp, server, seed }) => {
  await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
  await attachSlip(page, await downloadSlip(server, seed));
  await tapButton(page, 'ส่งสลิป');
  await waitForText(page, 'ส่งสลิปให้ร้านแล้ว');
});
