import { Avatar, ListCard, ListRow, ScrollBody } from '../../../components/ui';
import { ISO_WEEKDAYS, formatWeekday } from '../../../lib/dates';
import { BookingStep } from '../components/BookingStep';
import { StoreHeading } from '../components/StoreHeading';
import { ANY_STAFF_LABEL, describeService, listQualifiedStaff } from '../shopSelection';

function describeDaysOff({ workingWeekdays }) {
  const daysOff = ISO_WEEKDAYS.filter((weekday) => !workingWeekdays.includes(weekday));
  return daysOff.length > 0
    ? `หยุดวัน${daysOff.map((weekday) => formatWeekday(weekday)).join(' ')}`
    : 'เข้าทุกวันที่ร้านเปิด';
}

export function BookStaffScreen({ navigation, route }) {
  const selectStaff = (staffParams) =>
    navigation.navigate('BookTime', { ...route.params, ...staffParams });
  return (
    <BookingStep title="เลือกผู้ให้บริการ">
      {({ shop, service }) => (
        <ScrollBody>
          <StoreHeading
            store={shop.store}
            title={service.name}
            subtitle={describeService(service)}
          />
          <ListCard>
            <ListRow
              title={ANY_STAFF_LABEL}
              subtitle="มีเวลาให้เลือกมากที่สุด"
              leading={<Avatar icon="account-group-outline" tone="warning" />}
              onPress={() => selectStaff({})}
            />
          </ListCard>
          <ListCard>
            {listQualifiedStaff(shop.staff, route.params).map((staff) => (
              <ListRow
                key={staff.id}
                title={staff.name}
                subtitle={describeDaysOff(staff)}
                leading={<Avatar name={staff.name} />}
                onPress={() => selectStaff({ staffId: staff.id })}
              />
            ))}
          </ListCard>
        </ScrollBody>
      )}
    </BookingStep>
  );
}
