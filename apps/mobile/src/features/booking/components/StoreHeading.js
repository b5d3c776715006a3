import { StoreAvatar } from '../../../components/StoreCover';
import { Icon, Row, Stack, Text } from '../../../components/ui';
import { joinParts } from '../../../lib/text';

export function StoreHeading({ store, title, subtitle, hasChevron }) {
  return (
    <Row gap="md">
      <StoreAvatar store={store} />
      <Stack grow>
        <Row>
          <Text grow variant="strong">
            {title}
          </Text>
          {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
        </Row>
        <Text variant="caption">{subtitle}</Text>
      </Stack>
    </Row>
  );
}

export function BookingHeading({ booking: { store, branch, serviceName } }) {
  const subtitle = joinParts(store.name, branch.name);
  return <StoreHeading hasChevron store={store} title={serviceName} subtitle={subtitle} />;
}
