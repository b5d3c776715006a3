import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { createPickedImage, device } from './support/device';
import { networkLink } from './support/networkLink';
import { getSetup, openSetupScreen } from './support/storeSetup';

async function pickPhoto() {
  device.pickedFile = createPickedImage();
  await pressButton('เพิ่มรูป');
  await pressButton('เลือกจากคลังรูป');
}

async function pickPhotoWhileUnreachable() {
  await screen.findByText('0 จาก 12 รูป');
  networkLink.setReachable(false);
  await pickPhoto();
  await screen.findByText(/เชื่อมต่อไม่ได้/);
  networkLink.setReachable(true);
}

async function saveStore() {
  await pressButton('บันทึก');
  await screen.findByRole('tab', { name: 'ร้าน' });
}

const listPhotoKeys = async (shop) => (await getSetup(shop)).store.photos.map(({ key }) => key);

async function openStoreWithTwoPhotos() {
  const shop = await openSetupScreen('ข้อมูลร้าน');
  await pickPhoto();
  await screen.findByText('1 จาก 12 รูป');
  await pickPhoto();
  await screen.findByText('2 จาก 12 รูป');
  await saveStore();
  await pressButton('ข้อมูลร้าน');
  return shop;
}

test('a photo chosen as the cover is saved first', async () => {
  const shop = await openStoreWithTwoPhotos();
  const [firstKey, secondKey] = await listPhotoKeys(shop);

  await pressButton('แก้ไขรูปที่ 2');
  await pressButton('ใช้เป็นรูปปก');
  await saveStore();

  expect(await listPhotoKeys(shop)).toEqual([secondKey, firstKey]);
});

test('removing a photo keeps the others', async () => {
  const shop = await openStoreWithTwoPhotos();
  const [, secondKey] = await listPhotoKeys(shop);

  await pressButton('แก้ไขรูปที่ 1');
  await pressButton('ลบรูปนี้');
  await saveStore();

  expect(await listPhotoKeys(shop)).toEqual([secondKey]);
});

test('a failed upload is retried without picking the photo again', async () => {
  await openSetupScreen('ข้อมูลร้าน');
  await pickPhotoWhileUnreachable();

  await pressButton('ส่งรูปอีกครั้ง');

  expect(await screen.findByText('1 จาก 12 รูป')).toBeOnTheScreen();
});

test('the form is not saved while a photo has not been uploaded', async () => {
  await openSetupScreen('ข้อมูลร้าน');
  await pickPhotoWhileUnreachable();

  await pressButton('บันทึก');

  expect(await screen.findByText(/มีรูปที่ยังส่งไม่เสร็จ/)).toBeOnTheScreen();
});
