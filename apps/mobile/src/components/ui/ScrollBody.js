import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from './Stack';
import { useIsOnline } from '../../lib/useIsOnline';
import { colors, spacing } from '../../theme';

/** Returns the props that give a scroll view the screen's margins and pull to refresh. */
export function useScrollProps(onRefresh) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return {
    // Lets a keyboard scroll content that has no focusable element.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: spacing.xl + insets.bottom }],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        colors={[colors.primary]}
        tintColor={colors.primary}
        onRefresh={handleRefresh}
      />
    ),
  };
}

export function ScrollBody({ onRefresh, children, ...props }) {
  return (
    <ScrollView {...useScrollProps(onRefresh)} {...props}>
      <Stack gap="md">{children}</Stack>
    </ScrollView>
  );
}

/** A row inside a screen's margins that scrolls from edge to edge. */
export function HorizontalScroll(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.horizontal}
      contentContainerStyle={styles.horizontalContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  horizontal: { flexGrow: 0, marginHorizontal: -spacing.lg },
  horizontalContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
