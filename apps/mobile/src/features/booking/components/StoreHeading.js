import { StoreAvatar } from '../../../components/StoreCover';
import { Icon, Row, Stack, Text } from '../../../components/ui';
import { joinParts } from '../../../lib/text';

export function StoreHeading({ store, title, subtitle, hasChevron }) {
  return (
    <Row gap="md">
      <StoreAvatar store={store} />
      <Stack grow>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </Stack>
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </Row>
  );
}

export function BookingHeading({ booking: { store, branch, serviceName } }) {
  return (
    <StoreHeading
      hasChevron
      store={store}
      title={serviceName}
      subtitle={joinParts(store.name, branch.name)}
    />
  );
}
