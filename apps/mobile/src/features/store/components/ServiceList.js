import { useNavigation } from '@react-navigation/native';

import { Button, ListRow, RowGroup } from '../../../components/ui';
import { ServiceRow } from '../../booking/components/ServiceRow';
import { listBranchServices } from '../../booking/shopSelection';

export function ServiceList({ shop, branch }) {
  const navigation = useNavigation();
  const services = listBranchServices(shop, branch);
  if (services.length === 0) {
    return <ListRow title="สาขานี้ยังไม่มีบริการให้จอง" subtitle="สอบถามร้านทางแชทได้เลย" />;
  }
  return (
    <RowGroup>
      {services.map((service) => (
        <ServiceRow
          key={service.id}
          service={service}
          trailing={
            <Button
              isCompact
              needsNetwork
              variant="outline"
              label="จอง"
              aria-label={`จอง ${service.name}`}
              onPress={() =>
                navigation.navigate('BookStaff', {
                  storeId: shop.store.id,
                  branchId: branch.id,
                  serviceId: service.id,
                })
              }
            />
          }
        />
      ))}
    </RowGroup>
  );
}
