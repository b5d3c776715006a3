import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { getErrorMessage } from '../../lib/errors';
import { colors, radii, spacing, tones } from '../../theme';

const ICON_BY_TONE = { error: 'alert-circle-outline', success: 'check-circle-outline' };

/** `children` is text. `action` holds the props of a `TextLink`. */
export function Notice({ tone = 'primary', icon, title, action, children }) {
  const { color, background } = tones[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      padding="md"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone] ?? 'information-outline'} color={color} />
      <Stack grow>
        {title && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        {Boolean(children) && (
          <Text variant="caption" color={color}>
            {children}
          </Text>
        )}
        {action && (
          <Row style={styles.action}>
            <TextLink trailingIcon="chevron-right" {...action} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

/** Shows `error` in Thai, or nothing if it is null. */
export function ErrorNotice({ error, action }) {
  return error ? (
    <Notice tone="error" action={action}>
      {getErrorMessage(error)}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.md },
  action: { marginTop: spacing.xs },
});
