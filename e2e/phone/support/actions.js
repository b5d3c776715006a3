/** What a user does. Each action waits for its target to appear. */
import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressTab = (name) => pressButton(name, 'tab');

export const pressRadio = (name) => pressButton(name, 'radio');

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signOut() {
  await pressTab('บัญชี');
  await pressButton('ออกจากระบบ');
  await screen.findByText('ออกจากระบบ?');
  await pressButton('ออกจากระบบ');
}
