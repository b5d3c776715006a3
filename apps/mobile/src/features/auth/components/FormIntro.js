import { Avatar, Stack, Text } from '../../../components/ui';
import { sizes } from '../../../theme';

export function FormIntro({ icon, title, message }) {
  return (
    <Stack align="center" gap="sm" padding="lg">
      <Avatar icon={icon} size={sizes.thumbnail} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Stack>
  );
}
