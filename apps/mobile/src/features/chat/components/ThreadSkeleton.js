import { StyleSheet, View } from 'react-native';

import { Stack } from '../../../components/ui';
import { colors, radii, sizes } from '../../../theme';

const BUBBLE_LAYOUTS = [
  { alignSelf: 'flex-end', width: '55%' },
  { alignSelf: 'flex-start', width: '75%' },
  { alignSelf: 'flex-start', width: '45%' },
  { alignSelf: 'flex-end', width: '65%' },
];

export function ThreadSkeleton() {
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label="กำลังโหลด"
      grow
      justify="flex-end"
      gap="md"
      padding="lg"
    >
      {BUBBLE_LAYOUTS.map((layout) => (
        <View key={layout.width} style={[styles.bubble, layout]} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: { height: sizes.avatar, borderRadius: radii.lg, backgroundColor: colors.surfaceMuted },
});
