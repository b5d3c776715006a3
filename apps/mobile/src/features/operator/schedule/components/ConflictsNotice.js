import { useNavigation } from '@react-navigation/native';

import { useConflictsQuery } from '../../../../api/schedule';
import { Notice } from '../../../../components/ui';

/** Leads to the branch's Conflicts, and renders nothing if it has none. */
export function ConflictsNotice({ branchId }) {
  const navigation = useNavigation();
  const { data: entries = [], hasNextPage } = useConflictsQuery(branchId);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="calendar-alert"
      title={`${hasNextPage ? 'มีมากกว่า' : 'มี'} ${entries.length} นัดที่ต้องเลื่อนหรือยกเลิก`}
      action={{
        label: 'ดูนัดที่ต้องเลื่อน',
        onPress: () => navigation.navigate('Conflicts', { branchId }),
      }}
    />
  );
}
