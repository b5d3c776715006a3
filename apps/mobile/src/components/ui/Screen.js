import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { Stack } from './Stack';
import { colors, spacing } from '../../theme';

/**
 * The frame of every screen: safe area, offline banner, header and room for the keyboard.
 * `title` and `actions` make a header with a back button; `header` replaces it.
 * `children` is a `ScrollBody` or a `QueryList`, then optionally a `Footer`.
 */
export function Screen({ title, actions, header, updatedAt, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset that `Footer` and `ScrollBody` add.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <OfflineBanner updatedAt={updatedAt} />
      {header ?? <StackHeader title={title} actions={actions} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's main action above the home indicator and the keyboard. */
export function Footer({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <Stack gap="sm" style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
