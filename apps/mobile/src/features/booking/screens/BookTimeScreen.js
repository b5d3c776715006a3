import { formatServicePrice } from '../../../lib/money';
import { BookingStep } from '../components/BookingStep';
import { SelectionCard } from '../components/SelectionCard';
import { SlotPicker } from '../components/SlotPicker';
import { WaitlistOffer } from '../components/WaitlistOffer';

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
    <BookingStep title="เลือกวันและเวลา">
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
          <SelectionCard
            service={service}
            staff={staff}
            onChangePress={() => navigation.popTo('BookStaff', { storeId, branchId, serviceId })}
          />
        </SlotPicker>
      )}
    </BookingStep>
  );
}
