import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { Toast } from './Toast';

const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

async function renderInWindow(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
  await fireEventAsync(screen.root, 'layout', {
    nativeEvent: { layout: WINDOW_LAYOUT },
    persist() {},
  });
}

function openKeyboard(height) {
  const event = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  const endCoordinates = { screenY: WINDOW_LAYOUT.height - height, height };
  return act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
}

test('a screen makes room for the keyboard, less the inset that it covers', async () => {
  await renderInWindow(<Screen header={<></>} />);

  await openKeyboard(300);

  expect(screen.root).toHaveStyle({ paddingBottom: 266 });
});

test('toasts stay above the keyboard', async () => {
  await renderInWindow(<Toast />);

  await openKeyboard(300);

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});
