import { ListCard, ListRow, ScrollBody, Text } from '../../../components/ui';
import { joinParts } from '../../../lib/text';
import { BookingStep } from '../components/BookingStep';
import { describeService, listBranchServices } from '../shopSelection';

export function BookServiceScreen({ navigation, route }) {
  return (
    <BookingStep title="เลือกบริการ">
      {({ shop, branch }) => (
        <ScrollBody>
          <Text variant="caption">{joinParts(shop.store.name, branch.name)}</Text>
          <ListCard>
            {listBranchServices(shop, branch).map((service) => (
              <ListRow
                key={service.id}
                title={service.name}
                subtitle={describeService(service)}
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
