import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, createUser } from '../support/factories';
import { fillField, pressButton, pressTab } from './support/actions';
import { launchApp, server } from './support/app';
import { waitForSocket } from './support/push';
import { openSetupScreen } from './support/storeSetup';
import { createStaffOperator, openShortcut } from './support/storeTab';

const createInvitation = ({ owner, store }) => owner.post(`/stores/${store.id}/invitations`);

async function submitInvitationCode(code) {
  launchApp({ user: await createUser(server, 'เอก') });
  await pressTab('บัญชี');
  await pressButton('เข้าร่วมทีมงานด้วยรหัสเชิญ');
  await fillField('รหัสเชิญ', code);
  await pressButton('เข้าร่วม');
}

test('the copied invitation code grants the staff role', async () => {
  const setStringAsync = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
  const invitee = await createUser(server, 'เอก');
  await openSetupScreen('ทีมงาน');
  await pressButton('เชิญทีมงาน');

  await pressButton('คัดลอกรหัส');

  const [code] = setStringAsync.mock.lastCall;
  expect(await invitee.post('/me/operated-stores', { code })).toMatchObject({ role: 'staff' });
});

test('an invitation can be cancelled', async () => {
  const { owner, store } = await openSetupScreen('ทีมงาน');
  await pressButton('เชิญทีมงาน');

  await pressButton(/^ยกเลิกรหัส /);
  await pressButton('ยกเลิกรหัส');

  await waitFor(() => expect(screen.queryByText('ยกเลิกรหัสเชิญนี้?')).not.toBeOnTheScreen());
  expect((await owner.get(`/stores/${store.id}/team`)).invitations).toEqual([]);
});

test('a revoked operator no longer operates the store', async () => {
  const invitee = await createUser(server, 'เอก');
  const { code } = await createInvitation(await openSetupScreen('ทีมงาน'));
  await invitee.post('/me/operated-stores', { code });

  await pressButton('นำ เอก ออกจากทีมงาน');
  await pressButton('นำออกจากทีมงาน');

  await screen.findByText('ทีมงาน 1 คน');
  expect(await invitee.get('/me/operated-stores')).toEqual([]);
});

test("revoking the staff role closes the store on that operator's phone", async () => {
  const shop = await createShop(server);
  const operator = await createStaffOperator(shop);
  await openShortcut(operator, 'ลูกค้า');
  await waitForSocket();

  await shop.owner.delete(`/stores/${shop.store.id}/team/${operator.user.id}`);

  expect(await screen.findByText('คุณไม่ได้อยู่ในทีมงานแล้ว')).toBeOnTheScreen();
});

test('a code typed in lower case opens operator mode', async () => {
  const { code } = await createInvitation(await createShop(server));

  await submitInvitationCode(` ${code.toLowerCase()} `);

  expect(await screen.findByRole('tab', { name: 'ร้าน' })).toBeOnTheScreen();
});

test('an unknown code is refused with the reason', async () => {
  await submitInvitationCode('ABCD-2345');

  expect(await screen.findByText(/รหัสเชิญไม่ถูกต้อง/)).toBeOnTheScreen();
});
