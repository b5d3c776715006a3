import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { OverlayHost } from './Overlay';
import { Sheet } from './Sheet';

const TestStack = createNativeStackNavigator();

function ScreenWrapper({ children }) {
  return (
    <NavigationContainer>
      <TestStack.Navigator>
        <TestStack.Screen name="Test">
          {() => <OverlayHost>{children}</OverlayHost>}
        </TestStack.Screen>
      </TestStack.Navigator>
    </NavigationContainer>
  );
}

function OpenOverlay({ component: Component, ...props }) {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Component confirmLabel="ยืนยัน" onClose={() => setIsOpen(false)} {...props} />;
}

const renderOnScreen = (element) => renderAsync(element, { wrapper: ScreenWrapper });

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));

test('Back closes a sheet', async () => {
  await renderOnScreen(<OpenOverlay component={Sheet} title="sheet" />);
  await screen.findByText('sheet');

  await pressBack();

  expect(screen.queryByText('sheet')).not.toBeOnTheScreen();
});

test('Back closes a dialog', async () => {
  await renderOnScreen(<OpenOverlay component={ConfirmDialog} title="dialog" />);
  await screen.findByText('dialog');

  await pressBack();

  expect(screen.queryByText('dialog')).not.toBeOnTheScreen();
});

test('Back leaves a dialog open while its mutation is pending', async () => {
  await renderOnScreen(
    <OpenOverlay component={ConfirmDialog} title="dialog" mutation={{ isPending: true }} />,
  );

  await pressBack();

  expect(screen.getByText('dialog')).toBeOnTheScreen();
});

test('Back closes only the top overlay, even after the one below has rendered again', async () => {
  const dialog = <OpenOverlay component={ConfirmDialog} title="dialog" />;
  const renderSheet = () => (
    <OpenOverlay component={Sheet} title="sheet">
      {dialog}
    </OpenOverlay>
  );
  await renderOnScreen(renderSheet());
  await screen.rerenderAsync(renderSheet());

  await pressBack();

  expect(screen.getByRole('heading')).toHaveTextContent('sheet');
});
