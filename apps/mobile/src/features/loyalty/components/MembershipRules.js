import { Avatar, Card, Divider, Row, Stack, SummaryRow, Text } from '../../../components/ui';
import { formatBaht, formatSatang } from '../../../lib/money';
import { LEVELS } from '../levels';
import { formatEarningRule } from '../points';

export function MembershipRules({ account: { membership, loyaltySettings, branchCount } }) {
  const thresholdLabels = {
    silver: 'เริ่มต้น',
    gold: formatBaht(loyaltySettings.goldThresholdBaht),
    platinum: formatBaht(loyaltySettings.platinumThresholdBaht),
  };
  return (
    <Card gap="md">
      <Row align="flex-start">
        {Object.entries(LEVELS).map(([level, { label, icon }]) => (
          <Stack key={level} accessible grow gap="xs" align="center">
            <Avatar icon={icon} tone={level === membership.level ? 'solid' : 'neutral'} />
            <Stack align="center">
              <Text variant="label">{label}</Text>
              <Text variant="caption">{thresholdLabels[level]}</Text>
            </Stack>
          </Stack>
        ))}
      </Row>
      <Divider />
      <Stack gap="xs">
        <SummaryRow label="ยอดใช้บริการสะสม" value={formatSatang(membership.lifetimeSpendSatang)} />
        <SummaryRow label="สะสมแต้ม" value={formatEarningRule(loyaltySettings)} />
        {branchCount > 1 && <SummaryRow label="นับรวม" value={`ทั้ง ${branchCount} สาขา`} />}
      </Stack>
    </Card>
  );
}
