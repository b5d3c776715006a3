/** Stacked vowels and tone marks, which a line that is too short clips. */
import { captureScreen, tapButton, waitForText } from './capture';
import { createBooking, createShop, createUser } from '../support/factories';
import { createStaff } from '../support/frontDesk';
import { parseTime } from '../support/server';

const SAMPLE_TEXT = 'ที่นี่ น้ำผึ้ง ปั๊ม ญี่ปุ่น กตัญญู';

const createSampleShop = (server) =>
  createShop(server, {
    store: { name: SAMPLE_TEXT },
    branch: { name: SAMPLE_TEXT },
    service: { name: SAMPLE_TEXT },
  });

captureScreen('thai-marks-heading', async ({ page, openApp, server }) => {
  await openApp(`/shops/${(await createSampleShop(server)).store.id}`, 'customer');
  await waitForText(page, SAMPLE_TEXT);
});

captureScreen('thai-marks-input-and-button', async ({ page, openApp, server }) => {
  await createSampleShop(server);
  await openApp('/', (await createUser(server, SAMPLE_TEXT)).login);
  await page.getByRole('searchbox').fill(SAMPLE_TEXT);
  await page.getByRole('button', { name: SAMPLE_TEXT }).waitFor();
});

captureScreen('thai-marks-chip', async ({ page, openApp, server }) => {
  const shop = await createSampleShop(server);
  const staff = await createStaff(shop, SAMPLE_TEXT);
  const customer = await createUser(server);
  const booking = await createBooking(customer, shop, {
    start: parseTime('17:00'),
    staffId: staff.id,
  });
  await openApp(`/bookings/${booking.id}/reschedule`, customer.login);
  await tapButton(page, SAMPLE_TEXT, 'radio');
});
