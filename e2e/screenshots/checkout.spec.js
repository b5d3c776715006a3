import { captureScreen, failRequests, tapButton, waitForText } from './capture';
import { createShop } from '../support/factories';
import { createGuestBooking } from '../support/frontDesk';

async function openCheckout(page, openApp, { login = 'owner', customerName = 'คุณมะลิ' } = {}) {
  await openApp('/Operator/OperatorTabs/Queue', login);
  await tapButton(page, `ตัวเลือกอื่นของ${customerName}`);
  await tapButton(page, 'คิดเงินโดยไม่เรียกคิว');
  // A tap during the sheet's animation would scroll the page instead.
  const total = await page.getByText('ยอดที่ต้องเก็บ').elementHandle();
  await total.waitForElementState('stable');
}

async function changePrice(page, price, reason) {
  await tapButton(page, 'แก้ไขราคา');
  await page.getByLabel('ราคาจริง').fill(price);
  await page.getByLabel('เหตุผลที่เปลี่ยนราคา').fill(reason);
  await tapButton(page, 'ใช้ราคานี้');
}

async function enterVoucherCode(page, code) {
  await tapButton(page, 'ใช้คูปองของลูกค้า');
  await page.getByLabel('รหัสคูปอง').fill(code);
  await tapButton(page, 'ตรวจสอบคูปอง');
}

captureScreen('checkout', async ({ page, openApp }) => {
  await openCheckout(page, openApp);
});

captureScreen('checkout-adjusted', async ({ page, openApp, seed }) => {
  const { items } = await seed.customer.get(`/me/stores/${seed.store.id}/vouchers?isActive=true`);
  await openCheckout(page, openApp);
  await enterVoucherCode(page, items.find(({ kind }) => kind !== 'item').code);
  await changePrice(page, '800', 'เพิ่มทรีตเมนต์');
  await waitForText(page, 'รับเพิ่มอีก');
});

captureScreen('checkout-overpaid', async ({ page, openApp }) => {
  await openCheckout(page, openApp);
  await changePrice(page, '80', 'เล็มหน้าม้าอย่างเดียว');
  await waitForText(page, 'ลูกค้าจ่ายเกิน');
});

captureScreen('checkout-price-validation', async ({ page, openApp }) => {
  await openCheckout(page, openApp);
  await changePrice(page, '800', '');
});

captureScreen('checkout-voucher-refused', async ({ page, openApp }) => {
  await openCheckout(page, openApp);
  await enterVoucherCode(page, 'ABCD-2345');
  await waitForText(page, 'ไม่พบคูปอง');
});

captureScreen('checkout-guest-starting-price', async ({ page, openApp, server }) => {
  const shop = await createShop(server, {
    service: { name: 'ทำสีผมแฟชั่นพร้อมฟอกและทรีตเมนต์', isStartingPrice: true },
  });
  await createGuestBooking(shop, { start: null });
  await openCheckout(page, openApp, { login: shop.owner.login, customerName: 'คุณสมใจ' });
});

captureScreen('checkout-receipt', async ({ page, openApp }) => {
  await openCheckout(page, openApp);
  await tapButton(page, 'ยืนยันรับเงิน');
  await tapButton(page, 'ดูใบเสร็จ');
  await waitForText(page, 'รวม');
});

captureScreen('checkout-error', async ({ page, openApp }) => {
  await failRequests(page, /checkout-quote/);
  await openApp('/Operator/OperatorTabs/Queue', 'owner');
  await tapButton(page, 'เสร็จสิ้นและคิดเงิน');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});
