import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { spacing } from '../../theme';

/** `action` holds the props of a `TextLink`. */
export function SectionHeader({ title, action }) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
