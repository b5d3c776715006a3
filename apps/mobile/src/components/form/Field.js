import { Stack, Text } from '../ui';

/** A control with its label above, and its error or else its hint below. */
export function Field({ label, hint, error, children }) {
  const note = error?.message ?? hint;
  return (
    <Stack gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      {note && (
        <Text variant="caption" color={error && 'error'} role={error && 'alert'}>
          {note}
        </Text>
      )}
    </Stack>
  );
}
