import { Card, Row } from '../../../../components/ui';
import { Statistic } from '../../workplace/components/Statistic';

const LABELS_BY_GROUP = {
  notArrived: 'ยังไม่มา',
  waiting: 'รอคิว',
  called: 'เรียกแล้ว',
  completed: 'เสร็จสิ้น',
};

/** `groups` is the result of `groupEntries`. */
export function QueueCounters({ groups }) {
  return (
    <Card padding="sm">
      <Row wrap gap="xs">
        {Object.entries(LABELS_BY_GROUP).map(([group, label]) => (
          <Statistic
            key={group}
            variant="title"
            label={label}
            value={groups[group].length}
            spokenValue={`${groups[group].length} คิว`}
          />
        ))}
      </Row>
    </Card>
  );
}
