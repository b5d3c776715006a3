import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Row, Stack, Text } from '../../../components/ui';
import { colors } from '../../../theme';

const MARKER_SIZE = 36;

const STEPS = [
  { status: 'confirmed', label: 'จองแล้ว', icon: 'calendar-check' },
  { status: 'waiting', label: 'รอคิว', icon: 'timer-sand' },
  { status: 'called', label: 'ถึงคิว', icon: 'bullhorn-outline' },
  { status: 'completed', label: 'เสร็จสิ้น', icon: 'flag-checkered' },
];

function Step({ step, isPassed, isCurrent, hasConnector }) {
  const upcomingTone = isCurrent ? 'action' : 'neutral';
  return (
    <Stack grow align="center" gap="xs">
      {hasConnector && <View style={[styles.connector, isPassed && styles.passedConnector]} />}
      <Avatar
        icon={isPassed ? 'check' : step.icon}
        tone={isPassed ? 'solid' : upcomingTone}
        size={MARKER_SIZE}
      />
      <Text variant={isCurrent ? 'label' : 'caption'} align="center">
        {step.label}
      </Text>
    </Stack>
  );
}

/** Repeats the ticket's status as a diagram, while the booking is in progress. */
export function QueueProgress({ status }) {
  const currentIndex = STEPS.findIndex((step) => step.status === status);
  if (currentIndex === -1 || status === 'completed') {
    return null;
  }
  return (
    <Card aria-hidden padding="md">
      <Row gap="none" align="flex-start">
        {STEPS.map((step, index) => (
          <Step
            key={step.status}
            hasConnector={index < STEPS.length - 1}
            step={step}
            isPassed={index < currentIndex}
            isCurrent={index === currentIndex}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '50%',
    width: '100%',
    height: 3,
    backgroundColor: colors.outline,
  },
  passedConnector: { backgroundColor: colors.primary },
});
