import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Stack } from './Stack';

const OverlayCountContext = createContext(null);

/** Wraps each route, so that its overlays cover it whole and hide it from screen readers. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <Stack grow collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </Stack>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** Subscribes once, because the latest subscription is called first and must be the top overlay's. */
function useAndroidBackButton(onPress) {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    if (isFocused) {
      onPress();
    }
    return isFocused;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}

/**
 * The base of sheets, dialogs and viewers; it is shown for as long as it is mounted.
 * A portal renders one commit late, so a text input's state must live inside `children`.
 */
export function Overlay({ label, onClose, children }) {
  const setOverlayCount = use(OverlayCountContext);
  useAndroidBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </Portal>
  );
}
