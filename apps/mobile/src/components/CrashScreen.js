import { StyleSheet } from 'react-native';

import { colors } from '../theme';
import { EmptyState, Stack } from './ui';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Stack grow justify="center" padding="lg" style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title="ขออภัย แอปทำงานผิดพลาด"
        message="การจองและยอดเงินของคุณยังอยู่ครบ"
        action={{ label: 'เริ่มใหม่', onPress: resetErrorBoundary }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
});
