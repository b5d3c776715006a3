import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { StoreAvatar } from '../../../components/StoreCover';
import { Card, Gradient, Icon, Pill, Row, Stack, Text } from '../../../components/ui';
import { formatSatang } from '../../../lib/money';
import { joinParts } from '../../../lib/text';
import { gradients, radii, sizes, spacing } from '../../../theme';
import { LevelLabel } from '../../loyalty/components/LevelLabel';
import { LEVELS } from '../../loyalty/levels';
import { formatPoints } from '../../loyalty/points';
import { useTopupDraft } from '../useTopupDraft';

export function StoreAccountCard({ account }) {
  const navigation = useNavigation();
  const { storeId, store, balanceSatang, membership, activeVoucherCount } = account;
  const { hasDraft } = useTopupDraft(storeId);
  return (
    <Card
      padding="none"
      gap="none"
      onPress={() => navigation.navigate('StoreAccount', { storeId })}
    >
      <Row padding="lg" gap="md">
        <StoreAvatar store={store} size={sizes.header} />
        <Stack grow align="flex-start">
          <Text variant="strong" numberOfLines={2}>
            {store.name}
          </Text>
          <Text variant="title">{formatSatang(balanceSatang, { alwaysShowSatang: true })}</Text>
          {hasDraft && <Pill tone="warning" label="ยังไม่ได้ส่งสลิป" />}
        </Stack>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <Gradient colors={gradients[membership.level]} style={styles.membership}>
        <Row wrap gap="xs" justify="space-between">
          <LevelLabel level={membership.level} />
          <Text variant="label" color={LEVELS[membership.level].textColor}>
            {joinParts(
              formatPoints(membership.points),
              activeVoucherCount > 0 && `${activeVoucherCount} คูปอง`,
            )}
          </Text>
        </Row>
      </Gradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  membership: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
