import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { hideToast, useToastStore } from '../../state/toast';
import { radii, sizes, spacing } from '../../theme';

const TOAST_DURATION_MS = 5000;

function ToastBar({ message, action }) {
  function handleActionPress() {
    hideToast();
    action.onPress();
  }

  return (
    <Snackbar
      visible
      duration={TOAST_DURATION_MS}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
      onDismiss={hideToast}
    >
      <Row gap="lg">
        <Text grow color="onPrimary" numberOfLines={4} onPress={hideToast}>
          {message}
        </Text>
        {action && <TextLink label={action.label} color="action" onPress={handleActionPress} />}
      </Row>
    </Snackbar>
  );
}

/** Displays what `showToast` was last called with, above the keyboard if that is open. */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && <ToastBar key={toast.message} {...toast} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wrapper: { position: 'relative' },
  // Clears a tab bar or a footer.
  toast: { marginBottom: sizes.control + spacing.xxl, borderRadius: radii.md },
});
