import { screen } from '@testing-library/react-native';

import { createShop, createUser } from '../support/factories';
import { pressButton } from './support/actions';
import { launchApp, server } from './support/app';

const RENDER_ERROR = new Error('MapView failed to render');

function ThrowingMap() {
  throw RENDER_ERROR;
}

/** Returns the `crashReporter` adapter. */
async function triggerRenderError() {
  await createShop(server);
  const crashReporter = { setUserId: jest.fn(), reportError: jest.fn() };
  launchApp({ user: await createUser(server), adapters: { crashReporter, MapView: ThrowingMap } });
  await pressButton(/แผนที่/);
  await screen.findByText('ขออภัย แอปทำงานผิดพลาด');
  return crashReporter;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a render error is reported', async () => {
  const crashReporter = await triggerRenderError();

  expect(crashReporter.reportError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('restarting after a render error opens Home, still signed in', async () => {
  await triggerRenderError();

  await pressButton('เริ่มใหม่');

  expect(await screen.findByText('สวัสดี คุณมะลิ')).toBeOnTheScreen();
});
