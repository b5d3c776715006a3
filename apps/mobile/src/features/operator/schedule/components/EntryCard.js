import { StyleSheet } from 'react-native';

import { EntryLink } from './EntrySummary';
import { Card, IconButton, Row, Stack } from '../../../../components/ui';
import { formatCustomerName } from '../../../../lib/text';
import { spacing } from '../../../../theme';

/** `children` are the buttons beside the menu. `onOpen` receives a `BookingOverlay` name. */
export function EntryCard({ entry, hasDate, onOpen, children }) {
  return (
    <Card padding="md">
      <EntryLink entry={entry} hasDate={hasDate} />
      <Row gap="none" style={styles.actions}>
        <Stack grow>{children}</Stack>
        <IconButton
          icon="dots-vertical"
          label={`ตัวเลือกอื่นของ${formatCustomerName(entry.customerName)}`}
          color="secondaryText"
          onPress={() => onOpen('menu')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.sm },
});
