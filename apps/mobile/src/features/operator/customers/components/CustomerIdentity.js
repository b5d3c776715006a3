import { Avatar, Row, Stack, Text } from '../../../../components/ui';
import { formatPhone } from '../../../../lib/phone';
import { formatCustomerName } from '../../../../lib/text';
import { sizes } from '../../../../theme';

/** `children` follow the phone number. */
export function CustomerIdentity({ customer, children }) {
  return (
    <Row gap="md">
      <Avatar name={customer.name} size={sizes.control} />
      <Stack grow>
        <Text variant="section">{formatCustomerName(customer.name)}</Text>
        <Row wrap>
          <Text selectable variant="caption">
            {formatPhone(customer.phone)}
          </Text>
          {children}
        </Row>
      </Stack>
    </Row>
  );
}
