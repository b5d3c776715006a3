import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { sizes, spacing } from '../../theme';

const MAX_TITLE_SCALE = 1.4;
// A longer title, such as a store's name, uses a smaller size so that it fits in two lines.
const MAX_LARGE_TITLE_LENGTH = 20;

export function BackButton(props) {
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label="ย้อนกลับ" onPress={navigation.goBack} {...props} />;
}

export function StackHeader({ title, actions }) {
  return (
    <Row gap="none" style={styles.stackHeader}>
      <BackButton />
      <Text
        grow
        role="heading"
        variant="section"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {title}
      </Text>
      <Row gap="none" style={styles.stackActions}>
        {actions}
      </Row>
    </Row>
  );
}

/** The large title of a tab. `children` go under it: usually a `TextLink` that opens a picker. */
export function TabHeader({ title, actions, children }) {
  return (
    <Row style={styles.tabHeader}>
      <Stack grow>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        <Row>{children}</Row>
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
  stackActions: { minWidth: sizes.touchTarget },
  tabHeader: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
