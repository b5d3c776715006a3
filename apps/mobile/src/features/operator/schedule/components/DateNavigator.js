import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Row, Text, Touchable } from '../../../../components/ui';
import { formatFullDate, shiftDate } from '../../../../lib/dates';
import { radii, sizes } from '../../../../theme';
import { DateSheet } from '../../workplace/components/DateSheets';

export function DateNavigator({ value, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card padding="none">
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          label="วันก่อนหน้า"
          onPress={() => onChange(shiftDate(value, -1))}
        />
        <Touchable
          aria-label={`เลือกวัน ${formatFullDate(value)}`}
          style={styles.date}
          onPress={() => setIsSheetOpen(true)}
        >
          <Text variant="strong" align="center">
            {formatFullDate(value)}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label="วันถัดไป"
          onPress={() => onChange(shiftDate(value, 1))}
        />
      </Row>
      {isSheetOpen && (
        <DateSheet
          title="เลือกวัน"
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: radii.md },
});
