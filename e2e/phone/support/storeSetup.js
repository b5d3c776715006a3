import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from './actions';
import { server } from './app';
import { openShortcut } from './storeTab';
import { createBookedShop } from '../../support/frontDesk';

/** Opens a setup screen as the owner of a new shop that has a booking at 14:00. Returns the shop. */
export async function openSetupScreen(shortcutLabel) {
  const { shop } = await createBookedShop(server);
  await openShortcut(shop.owner, shortcutLabel);
  return shop;
}

export const getSetup = (shop) => shop.owner.get(`/stores/${shop.store.id}/setup`);

export async function saveForm() {
  await pressButton('บันทึก');
  await screen.findByText('บันทึกแล้ว');
}

export async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** `pickerName` is the picker's label followed by its current time. */
export async function selectHour(pickerName, hour) {
  await pressButton(pickerName);
  await pressRadio(hour);
  await pressButton(`เลือก ${hour}:00 น.`);
}

export const findConflictsHeading = () => screen.findByRole('heading', { name: 'นัดที่ต้องเลื่อน' });
