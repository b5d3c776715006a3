import { useNavigation } from '@react-navigation/native';

import { ListRow, Pill, Text } from '../../../../components/ui';
import { formatDateTime } from '../../../../lib/dates';
import { joinParts } from '../../../../lib/text';
import { OPERATOR_STATUS_PILLS } from '../../schedule/entryText';
import { findById } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';

export function CustomerBookingRow({ entry }) {
  const navigation = useNavigation();
  const { branches } = useWorkplace();
  const branch = findById(branches, entry.branchId);
  return (
    <ListRow
      title={entry.serviceName}
      subtitle={formatDateTime(entry.start)}
      trailing={<Pill {...OPERATOR_STATUS_PILLS[entry.status]} />}
      hasChevron={false}
      onPress={() => navigation.navigate('OperatorBooking', { bookingId: entry.id })}
    >
      <Text variant="caption">
        {joinParts(entry.staffName, branches.length > 1 && branch?.name)}
      </Text>
    </ListRow>
  );
}
