import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { createUser } from '../support/factories';

const INBOX_PATTERN = /\/me\/notifications(\?|$)/;

captureScreen('notifications', async ({ page, openApp }) => {
  await openApp('/', 'customer');
  await tapButton(page, 'การแจ้งเตือน');
  await waitForText(page, 'อ่านทั้งหมด');
});

captureScreen('notifications-operator', async ({ page, openApp }) => {
  await openApp('/notifications', 'owner');
  await waitForText(page, 'มีสลิปรอตรวจ');
});

captureScreen('notifications-empty', async ({ page, openApp, server }) => {
  await openApp('/notifications', (await createUser(server)).login);
  await waitForText(page, 'ยังไม่มีการแจ้งเตือน');
});

captureScreen('notifications-loading', async ({ page, openApp }) => {
  await stallRequests(page, INBOX_PATTERN);
  await openApp('/notifications', 'customer');
  await waitForText(page, 'การแจ้งเตือน');
});

captureScreen('notifications-error', async ({ page, openApp }) => {
  await failRequests(page, INBOX_PATTERN);
  await openApp('/notifications', 'customer');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('notification-toast', async ({ page, openApp, seed }) => {
  const { items } = await seed.customer.get('/me/bookings');
  await openApp('/', 'customer');
  await waitForText(page, seed.store.name);
  await seed.owner.post(`/bookings/${items.find(({ status }) => status === 'waiting').id}/call`);
  await waitForText(page, 'เปิดดู');
});

for (const pushStatus of ['granted', 'undetermined', 'denied', 'unsupported']) {
  captureScreen(`notification-settings-${pushStatus}`, async ({ page, openApp }) => {
    await openApp('/notifications/settings', 'customer', { pushStatus });
    await waitForText(page, 'สถานะคิว');
  });
}

for (const pushStatus of ['undetermined', 'denied']) {
  captureScreen(`reminder-prompt-${pushStatus}`, async ({ page, openApp, seed }) => {
    const { items } = await seed.customer.get('/me/bookings');
    const booking = items.find(({ status }) => status === 'confirmed');
    await openApp(`/bookings/${booking.id}`, 'customer', { pushStatus });
    await waitForText(page, 'เปิดการ');
  });
}
