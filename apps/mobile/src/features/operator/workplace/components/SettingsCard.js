import { Avatar, Card, Row, Stack, Text } from '../../../../components/ui';

/** A titled group of form fields. */
export function SettingsCard({ icon, title, description, children }) {
  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar isSquare icon={icon} />
        <Stack grow>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="caption">{description}</Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
