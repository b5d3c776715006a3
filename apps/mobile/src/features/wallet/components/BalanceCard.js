import { Button, GradientCard, Row, Stack, Text } from '../../../components/ui';
import { formatSatang } from '../../../lib/money';
import { canTopUp } from '../topupRules';

function getCaption(account) {
  if (!canTopUp(account)) {
    return 'ร้านนี้ไม่ได้เปิดรับเติมเงิน';
  }
  return account.branchCount > 1 ? `ใช้ได้ทั้ง ${account.branchCount} สาขา` : 'ใช้ได้กับร้านนี้';
}

export function BalanceCard({ account, onTopupPress }) {
  return (
    <GradientCard>
      <Stack accessible>
        <Text color="onPrimaryMuted">ยอดเงินคงเหลือ</Text>
        <Text variant="display" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {formatSatang(account.balanceSatang, { alwaysShowSatang: true })}
        </Text>
      </Stack>
      <Row wrap justify="space-between">
        <Text variant="caption" color="onPrimaryMuted">
          {getCaption(account)}
        </Text>
        {canTopUp(account) && (
          <Button isCompact needsNetwork icon="plus" label="เติมเงิน" onPress={onTopupPress} />
        )}
      </Row>
    </GradientCard>
  );
}
