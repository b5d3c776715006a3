import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Pill, Row, Stack, Text, Touchable } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { formatNumber } from '../../../../lib/numbers';
import { formatPhone } from '../../../../lib/phone';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { spacing } from '../../../../theme';
import { LEVELS } from '../../../loyalty/levels';

export function CustomerRow({ customer }) {
  const navigation = useNavigation();
  const { customerId, name, phone, visitCount, noShowCount, balanceSatang, membership } = customer;
  const level = LEVELS[membership.level];
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('CustomerDetail', { customerId })}
    >
      <Avatar name={name} />
      <Stack grow>
        <Row align="flex-start">
          <Text grow variant="strong" numberOfLines={2}>
            {formatCustomerName(name)}
          </Text>
          <Pill label={level.label} tone={level.tone} />
        </Row>
        <Text variant="caption">
          {joinParts(
            formatPhone(phone),
            visitCount > 0 ? `มา ${formatNumber(visitCount)} ครั้ง` : 'ลูกค้าใหม่',
          )}
        </Text>
        <Row wrap>
          {balanceSatang > 0 && (
            <Text variant="label" color="primary">
              กระเป๋า {formatSatang(balanceSatang)}
            </Text>
          )}
          {noShowCount > 0 && (
            <Text variant="label" color="error">
              ไม่มาตามนัด {formatNumber(noShowCount)} ครั้ง
            </Text>
          )}
        </Row>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
