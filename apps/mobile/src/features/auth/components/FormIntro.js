import { Avatar, Stack, Text } from '../../../components/ui';
import { sizes } from '../../../theme';

export function FormIntro({ icon, tone, title, message }) {
  return (
    <Stack align="center" gap="sm" padding="lg">
      <Avatar icon={icon} tone={tone} size={sizes.thumbnail} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
    </Stack>
  );
}
