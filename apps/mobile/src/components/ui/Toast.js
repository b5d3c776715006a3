import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { hideToast, useToastStore } from '../../state/toast';
import { radii, sizes, spacing } from '../../theme';

const TOAST_DURATION_MS = 5000;

/** Displays what `showToast` was last called with. */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  if (!toast) {
    return null;
  }

  function handleActionPress() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <Snackbar
      key={toast.message}
      visible
      duration={TOAST_DURATION_MS}
      style={styles.toast}
      onDismiss={hideToast}
    >
      <Row gap="lg">
        <Text grow color="onPrimary" numberOfLines={4}>
          {toast.message}
        </Text>
        {toast.action && (
          <TextLink label={toast.action.label} color="action" onPress={handleActionPress} />
        )}
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears a tab bar or a footer.
  toast: { marginBottom: sizes.control + spacing.xxl, borderRadius: radii.md },
});
