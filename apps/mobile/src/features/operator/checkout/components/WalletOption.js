import { StyleSheet } from 'react-native';

import { Icon, Stack, Text, Touchable } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { colors, radii, spacing } from '../../../../theme';

export function WalletOption({ quote, isSelected, onPress }) {
  const { balanceSatang, dueSatang, maxWalletSatang } = quote;
  const isLimitedByBookedPrice = maxWalletSatang < Math.min(balanceSatang, dueSatang);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} />
      <Stack grow>
        <Text variant="strong">หักจากกระเป๋าเงิน</Text>
        <Text variant="caption">ลูกค้ามี {formatSatang(balanceSatang)}</Text>
        {isLimitedByBookedPrice && <Text variant="caption">หักได้ไม่เกินราคาที่จองไว้</Text>}
      </Stack>
      <Text variant="strong" color={isSelected ? 'text' : 'secondaryText'}>
        {formatSatang(maxWalletSatang)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.md,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
});
