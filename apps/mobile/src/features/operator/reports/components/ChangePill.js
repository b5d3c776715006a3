import { Pill, Row } from '../../../../components/ui';

const INCREASE = { tone: 'success', icon: 'arrow-up', description: 'เพิ่มขึ้น' };
const DECREASE = { tone: 'error', icon: 'arrow-down', description: 'ลดลง' };

/** How `value` differs from the previous period's. `formatChange` receives the absolute difference. */
export function ChangePill({ value, previousValue, formatChange }) {
  if (previousValue === 0 || value === previousValue) {
    return null;
  }
  const { tone, icon, description } = value > previousValue ? INCREASE : DECREASE;
  const label = formatChange(Math.abs(value - previousValue));
  return (
    <Row accessible role="img" aria-label={`${description} ${label} จากช่วงก่อนหน้า`}>
      <Pill tone={tone} icon={icon} label={label} />
    </Row>
  );
}
