import { ListRow, Text } from '../../../components/ui';
import { formatMinutes } from '../../../lib/dates';
import { formatServicePrice } from '../../../lib/money';

/** Other props go to `ListRow`. */
export function ServiceRow({ service, ...props }) {
  return (
    <ListRow title={service.name} {...props}>
      <Text variant="caption">
        {`${formatMinutes(service.durationMin)} · `}
        <Text variant="label">{formatServicePrice(service)}</Text>
      </Text>
    </ListRow>
  );
}
