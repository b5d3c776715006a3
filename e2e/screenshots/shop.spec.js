import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { buildHours, createShop } from '../support/factories';

captureScreen('shop', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await waitForText(page, 'เปิดอยู่');
});

captureScreen('shop-guest', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`);
  await waitForText(page, 'เปิดอยู่');
});

captureScreen('shop-portfolios', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await tapButton(page, 'ผลงาน', 'tab');
  await page.getByText('ช่างบี').scrollIntoViewIfNeeded();
});

captureScreen('shop-details', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await tapButton(page, 'ข้อมูลร้าน', 'tab');
  await page.getByText('เกี่ยวกับร้าน').scrollIntoViewIfNeeded();
});

captureScreen('shop-reviews', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await tapButton(page, 'รีวิว', 'tab');
  await page.getByText('ดูรีวิวทั้งหมด').scrollIntoViewIfNeeded();
});

captureScreen('shop-no-reviews', async ({ page, openApp, server }) => {
  const { store } = await createShop(server, { branch: { hours: buildHours('17:00', '23:00') } });
  await openApp(`/shops/${store.id}`, 'customer');
  await tapButton(page, 'รีวิว', 'tab');
});

captureScreen('shop-branch-sheet', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await tapButton(page, 'อีก 2 สาขา');
});

captureScreen('shop-photo-viewer', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await tapButton(page, 'รูปที่ 1');
  await page.getByRole('dialog').waitFor();
});

captureScreen('shop-offline', async ({ page, context, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await waitForText(page, 'เปิดอยู่');
  await context.setOffline(true);
  await waitForText(page, 'ไม่มีอินเทอร์เน็ต');
});

captureScreen('shop-loading', async ({ page, openApp, seed }) => {
  await stallRequests(page, '**/discovery/stores/*');
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await page.getByRole('heading', { name: 'ร้าน' }).waitFor();
});

captureScreen('shop-error', async ({ page, openApp, seed }) => {
  await failRequests(page, '**/discovery/stores/*');
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('shop-closed', async ({ page, openApp, server }) => {
  const { owner, store } = await createShop(server);
  await owner.post(`/stores/${store.id}/closure`);
  await openApp(`/shops/${store.id}`, 'customer');
  await waitForText(page, 'ร้านนี้เลิกให้บริการแล้ว');
});

for (const [title, query] of [
  ['shop-new', 'แสงดาว'],
  ['shop-long-names', 'กายภาพบำบัด'],
]) {
  captureScreen(title, async ({ page, openApp, server }) => {
    const { items } = await server.api.get(`/discovery/branches?query=${query}`);
    await openApp(`/shops/${items[0].store.id}`, 'customer');
    await waitForText(page, 'จองคิว');
  });
}

captureScreen('reviews', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}/reviews`, 'customer');
  await waitForText(page, 'ร้านตอบกลับ');
});

captureScreen('reviews-empty', async ({ page, openApp, server }) => {
  await openApp(`/shops/${(await createShop(server)).store.id}/reviews`, 'customer');
  await waitForText(page, 'ยังไม่มีรีวิว');
});

async function findReviewPath({ customer }) {
  const { items } = await customer.get('/me/bookings?isUpcoming=false');
  return `/bookings/${items.find(({ actions }) => actions.includes('review')).id}/review`;
}

captureScreen('review-form', async ({ page, openApp, seed }) => {
  await openApp(await findReviewPath(seed), 'customer');
  await tapButton(page, '4 ดาว', 'radio');
});

captureScreen('review-form-invalid', async ({ page, openApp, seed }) => {
  await openApp(await findReviewPath(seed), 'customer');
  await tapButton(page, 'ส่งรีวิว');
  await waitForText(page, 'กรุณาแตะดาว');
});
