import { useNearestAreaQuery } from '../../../api/discovery';
import { TabHeader, TextLink } from '../../../components/ui';
import { formatCustomerName } from '../../../lib/text';
import { useOriginStore } from '../../../state/origin';
import { useUser } from '../../../state/session';
import { NotificationBell } from '../../notifications/components/NotificationBell';

function formatArea({ district, province }) {
  return `${district}, ${province.replace('กรุงเทพมหานคร', 'กรุงเทพฯ')}`;
}

export function HomeHeader({ onOriginPress }) {
  const user = useUser();
  const { position, area: chosenArea } = useOriginStore();
  const { data: nearestArea } = useNearestAreaQuery(position);
  const area = chosenArea ?? nearestArea;
  return (
    <TabHeader
      title={user?.name ? `สวัสดี ${formatCustomerName(user.name)}` : 'สวัสดี'}
      actions={user && <NotificationBell />}
    >
      <TextLink
        icon="map-marker"
        trailingIcon="chevron-down"
        label={area ? formatArea(area) : 'เลือกพื้นที่'}
        onPress={onOriginPress}
      />
    </TabHeader>
  );
}
