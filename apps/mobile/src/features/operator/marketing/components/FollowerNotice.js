import { useFollowerCountQuery } from '../../../../api/promotions';
import { Notice } from '../../../../components/ui';
import { formatNumber } from '../../../../lib/numbers';

export function FollowerNotice({ storeId }) {
  const { data } = useFollowerCountQuery(storeId);
  return (
    <Notice icon="heart-outline" title={data ? `ผู้ติดตาม ${formatNumber(data.count)} คน` : 'ผู้ติดตาม'}>
      เราจะแจ้งลูกค้าที่กดหัวใจให้ร้านและเปิดการแจ้งเตือน เมื่อโปรโมชันเริ่ม
    </Notice>
  );
}
