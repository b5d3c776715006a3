import { Pill, Row } from '../../../../components/ui';

const INCREASE = { tone: 'success', icon: 'arrow-up', description: 'เพิ่มขึ้น' };
const DECREASE = { tone: 'error', icon: 'arrow-down', description: 'ลดลง' };

/** How a figure differs from the previous period's. `label` is the size of `change`. */
export function ChangePill({ change, label }) {
  if (change === 0) {
    return null;
  }
  const { tone, icon, description } = change > 0 ? INCREASE : DECREASE;
  return (
    <Row accessible role="img" aria-label={`${description} ${label} จากช่วงก่อนหน้า`}>
      <Pill tone={tone} icon={icon} label={label} />
    </Row>
  );
}
