import { Pill, Row } from '../../../../components/ui';
import { useCountdown } from '../../../../lib/useCountdown';

export function HoldCountdownPill({ holdExpiresAt }) {
  const countdown = useCountdown(holdExpiresAt);
  return (
    <Row>
      <Pill tone="warning" icon="timer-sand" label={`การจองรอมัดจำ อีก ${countdown}`} />
    </Row>
  );
}
