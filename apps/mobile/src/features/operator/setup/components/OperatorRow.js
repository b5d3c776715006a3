import { RemoveButton } from './RemoveButton';
import { useRevokeStaffRoleMutation } from '../../../../api/team';
import { Avatar, ListRow } from '../../../../components/ui';
import { formatPhone } from '../../../../lib/phone';
import { formatCustomerName, joinParts } from '../../../../lib/text';

export function OperatorRow({ storeId, operator: { userId, name, phone, role } }) {
  const mutation = useRevokeStaffRoleMutation(storeId);
  const isOwner = role === 'owner';
  return (
    <ListRow
      title={name}
      subtitle={joinParts(isOwner && 'เจ้าของร้าน', formatPhone(phone))}
      leading={<Avatar name={name} tone={isOwner ? 'action' : 'primary'} />}
      trailing={
        !isOwner && (
          <RemoveButton
            icon="account-remove-outline"
            label={`นำ ${name} ออกจากทีมงาน`}
            title="นำออกจากทีมงาน?"
            message={`${formatCustomerName(name)} จะดูคิว ลูกค้า และแชทของร้านไม่ได้อีก โดยมีผลทันที`}
            confirmLabel="นำออกจากทีมงาน"
            mutation={mutation}
            variables={userId}
          />
        )
      }
    />
  );
}
