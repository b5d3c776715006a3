import { StyleSheet } from 'react-native';

import { Stack, Text } from '../../../../components/ui';

/** A value above its label, which shares the width of a wrapping `Row`. `valueProps` go to the value's `Text`. */
export function Statistic({ label, value, spokenValue = value, ...valueProps }) {
  return (
    <Stack
      accessible
      role="summary"
      aria-label={`${label} ${spokenValue}`}
      align="center"
      style={styles.statistic}
    >
      <Text variant="section" {...valueProps}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
});
