import { useFollowerCountQuery } from '../../../../api/promotions';
import { Notice } from '../../../../components/ui';
import { formatNumber } from '../../../../lib/numbers';

export function FollowerNotice({ storeId }) {
  const { data } = useFollowerCountQuery(storeId);
  return (
    <Notice icon="heart-outline" title={data ? `ผู้ติดตาม ${formatNumber(data.count)} คน` : 'ผู้ติดตาม'}>
      ลูกค้าที่กดหัวใจให้ร้านและเปิดรับโปรโมชัน จะได้รับการแจ้งเตือน 1 ครั้งเมื่อโปรโมชันเริ่ม
    </Notice>
  );
}
