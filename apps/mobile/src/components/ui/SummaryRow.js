import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';

/** A label and its value. `isTotal` makes it the row that the others add up to. */
export function SummaryRow({ label, value, valueColor, isTotal }) {
  return (
    <Row accessible gap="lg" align={isTotal ? 'center' : 'flex-start'}>
      <Text
        variant={isTotal ? 'section' : 'body'}
        color={isTotal ? 'heading' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text grow variant={isTotal ? 'title' : 'strong'} color={valueColor} align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '62%' },
});
