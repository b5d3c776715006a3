import { ListCard, ScrollBody } from '../../../components/ui';
import { BookingStep } from '../components/BookingStep';
import { ServiceRow } from '../components/ServiceRow';
import { StoreHeading } from '../components/StoreHeading';
import { listBranchServices } from '../shopSelection';

export function BookServiceScreen({ navigation, route }) {
  return (
    <BookingStep title="เลือกบริการ">
      {({ shop, branch }) => (
        <ScrollBody>
          <StoreHeading store={shop.store} title={shop.store.name} subtitle={branch.name} />
          <ListCard>
            {listBranchServices(shop, branch).map((service) => (
              <ServiceRow
                key={service.id}
                service={service}
                onPress={() =>
                  navigation.navigate('BookStaff', { ...route.params, serviceId: service.id })
                }
              />
            ))}
          </ListCard>
        </ScrollBody>
      )}
    </BookingStep>
  );
}
