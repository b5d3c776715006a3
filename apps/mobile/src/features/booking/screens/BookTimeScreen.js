import { Avatar, ListCard, ListRow, TextLink } from '../../../components/ui';
import { formatMinutes } from '../../../lib/dates';
import { formatServicePrice } from '../../../lib/money';
import { joinParts } from '../../../lib/text';
import { BookingStep } from '../components/BookingStep';
import { SlotPicker } from '../components/SlotPicker';
import { WaitlistOffer } from '../components/WaitlistOffer';
import { ANY_STAFF_LABEL } from '../shopSelection';

/** `date` opens the strip on that day. `errorCode` is why the summary sent the user back. */
export function BookTimeScreen({ navigation, route }) {
  const { date, errorCode, ...choices } = route.params;
  const { storeId, branchId, serviceId, staffId } = choices;
  const source = { branchId, serviceId, staffId };

  function handleSubmit(start) {
    navigation.replaceParams(choices);
    navigation.navigate('BookSummary', { ...choices, start });
  }

  return (
    <BookingStep step={3} title="เลือกวันและเวลา">
      {({ service, staff }) => (
        <SlotPicker
          source={source}
          initialDate={date}
          durationMin={service.durationMin}
          error={errorCode && { code: errorCode }}
          footerTitle={formatServicePrice(service)}
          submitLabel="ถัดไป"
          renderFullDay={(fullDate) => <WaitlistOffer choice={{ ...source, date: fullDate }} />}
          onSubmit={handleSubmit}
        >
          <ListCard>
            <ListRow
              title={service.name}
              subtitle={joinParts(
                staff?.name ?? ANY_STAFF_LABEL,
                formatMinutes(service.durationMin),
              )}
              leading={
                staff ? <Avatar name={staff.name} /> : <Avatar icon="account-group-outline" />
              }
              trailing={
                <TextLink
                  label="เปลี่ยน"
                  onPress={() => navigation.popTo('BookStaff', { storeId, branchId, serviceId })}
                />
              }
            />
          </ListCard>
        </SlotPicker>
      )}
    </BookingStep>
  );
}
