import { Notice, Text } from '../../../components/ui';
import { formatSatang } from '../../../lib/money';
import { useCountdown } from '../../../lib/useCountdown';
import { useCurrentTime } from '../../../lib/useCurrentTime';

export function HoldNotice({ hold: { shortfallSatang, expiresAt } }) {
  const countdown = useCountdown(expiresAt);
  const isHeld = useCurrentTime(1000) < Date.parse(expiresAt);
  if (!isHeld) {
    return (
      <Notice tone="error" title="หมดเวลาจ่ายมัดจำแล้ว">
        หากโอนแล้ว กรุณาส่งสลิป เงินจะเข้ากระเป๋าและใช้จองอีกครั้งได้
      </Notice>
    );
  }
  // A Notice is a live region, so screen readers would announce a countdown in it every second.
  return (
    <>
      <Text variant="strong" align="center">
        {`เราเก็บเวลานัดไว้ให้อีก ${countdown}`}
      </Text>
      <Notice
        tone="warning"
        icon="timer-sand"
        title={`มัดจำยังขาดอีก ${formatSatang(shortfallSatang)}`}
      >
        หากร้านอนุมัติทัน การจองจะยืนยันเอง
      </Notice>
    </>
  );
}
