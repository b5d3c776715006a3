import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../../theme';

/** With `onPress` the row is a button, and ends in a chevron unless `hasChevron` is false. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron = true,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Stack grow>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        {children}
      </Stack>
      {trailing}
      {props.onPress && hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </Container>
  );
}

/** A short, fixed list of rows with dividers between them. */
export function RowGroup({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children }) {
  return (
    <Card padding="none">
      <View style={styles.cardContent}>
        <RowGroup>{children}</RowGroup>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  cardContent: { paddingHorizontal: spacing.lg },
});
