import { LevelLabel } from './LevelLabel';
import { ProgressBar } from '../../../components/ProgressBar';
import { GradientCard, Row, Stack, Text } from '../../../components/ui';
import { formatSatang } from '../../../lib/money';
import { formatNumber } from '../../../lib/numbers';
import { formatCustomerName } from '../../../lib/text';
import { useUser } from '../../../state/session';
import { gradients } from '../../../theme';
import { LEVELS } from '../levels';
import { formatPoints } from '../points';

function LevelProgress({ membership: { lifetimeSpendSatang, nextLevel }, textColor }) {
  if (!nextLevel) {
    return (
      <Text variant="caption" color={textColor}>
        คุณอยู่ในระดับสูงสุดของร้านแล้ว
      </Text>
    );
  }
  const { label } = LEVELS[nextLevel.level];
  const remainingSatang = nextLevel.thresholdSatang - lifetimeSpendSatang;
  return (
    <Stack gap="sm">
      <ProgressBar
        label={`ความคืบหน้าสู่ระดับ${label}`}
        fraction={lifetimeSpendSatang / nextLevel.thresholdSatang}
      />
      <Text variant="caption" color={textColor}>
        {`ใช้บริการอีก ${formatSatang(remainingSatang)} เพื่อเลื่อนเป็น${label}`}
      </Text>
    </Stack>
  );
}

export function MembershipCard({ membership }) {
  const user = useUser();
  const { level, points } = membership;
  const { textColor } = LEVELS[level];
  return (
    <GradientCard colors={gradients[level]}>
      <Row>
        <LevelLabel level={level} />
        <Text grow variant="caption" color={textColor} align="right" numberOfLines={1}>
          {formatCustomerName(user.name)}
        </Text>
      </Row>
      <Row accessible aria-label={`คุณมี ${formatPoints(points)}`} align="baseline" wrap>
        <Text variant="display" color={textColor}>
          {formatNumber(points)}
        </Text>
        <Text variant="section" color={textColor}>
          แต้ม
        </Text>
      </Row>
      <LevelProgress membership={membership} textColor={textColor} />
    </GradientCard>
  );
}
