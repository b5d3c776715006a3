import { StyleSheet } from 'react-native';

import { Card, Row, Stack, Text } from '../../../../components/ui';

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
          <Stack
            key={group}
            accessible
            aria-label={`${label} ${groups[group].length} คิว`}
            align="center"
            style={styles.counter}
          >
            <Text variant="title">{groups[group].length}</Text>
            <Text variant="caption">{label}</Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 1, minWidth: '22%' },
});
