import { Avatar } from '../../../components/ui';
import { REWARD_KINDS } from '../rewards';

export function RewardIcon({ kind, isAvailable = true, size }) {
  const tone = isAvailable ? 'warning' : 'neutral';
  return <Avatar isSquare icon={REWARD_KINDS[kind].icon} tone={tone} size={size} />;
}
