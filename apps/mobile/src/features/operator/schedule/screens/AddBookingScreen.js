import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCreateOperatorBookingMutation } from '../../../../api/schedule';
import { useZodForm } from '../../../../components/form';
import { Screen, ScrollBody } from '../../../../components/ui';
import { formatDateTime, formatTime } from '../../../../lib/dates';
import { playSuccessHaptic } from '../../../../lib/haptics';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { useRequestId } from '../../../../lib/useRequestId';
import { showToast } from '../../../../state/toast';
import { useWorkplace } from '../../workplace/useWorkplace';
import { bookingSchema, getDefaultValues } from '../bookingForm';
import { BookingDetailsStep } from '../components/BookingDetailsStep';
import { BookingTimeStep } from '../components/BookingTimeStep';
import { UnbookableState } from '../components/UnbookableState';

function describeNewBooking({ customerName, queueNo, start, staffName }) {
  const name = formatCustomerName(customerName);
  return queueNo === null
    ? joinParts(`เพิ่มนัดของ${name} แล้ว`, formatDateTime(start), staffName)
    : joinParts(`${name} ได้คิวที่ ${queueNo}`, `เริ่ม ${formatTime(start)} น.`, staffName);
}

function AddBookingSteps({ params }) {
  const navigation = useNavigation();
  const workplace = useWorkplace();
  const requestId = useRequestId();
  const form = useZodForm(bookingSchema, getDefaultValues(workplace, params));
  const selectedBranchId = useWatch({ control: form.control, name: 'branchId' });
  const mutation = useCreateOperatorBookingMutation(selectedBranchId);
  const [submittedDetails, setSubmittedDetails] = useState(null);

  function handleSuccess(booking) {
    playSuccessHaptic();
    showToast(describeNewBooking(booking));
    navigation.goBack();
  }

  function createBooking({ branchId, ...fields }, start) {
    mutation.mutate({ ...fields, start, requestId }, { onSuccess: handleSuccess });
  }

  function changeStep(details) {
    mutation.reset();
    setSubmittedDetails(details);
  }

  function handleDetailsSubmit({ source, ...details }) {
    if (source === 'walk_in') {
      createBooking(details, null);
    } else {
      changeStep(details);
    }
  }

  return submittedDetails ? (
    <BookingTimeStep
      details={submittedDetails}
      initialDate={params.date}
      mutation={mutation}
      onSubmit={(start) => createBooking(submittedDetails, start)}
      onBack={() => changeStep(null)}
    />
  ) : (
    <BookingDetailsStep form={form} mutation={mutation} onSubmit={handleDetailsSubmit} />
  );
}

/** The optional parameters `source`, `customerId`, `staffId` and `date` prefill the form. */
export function AddBookingScreen({ route: { params = {} } }) {
  const { branch } = useWorkplace();
  return (
    <Screen title={params.source === 'walk_in' ? 'เพิ่มคิว' : 'เพิ่มนัด'}>
      {branch?.isBookable ? (
        <AddBookingSteps key={branch.id} params={params} />
      ) : (
        <ScrollBody>
          <UnbookableState />
        </ScrollBody>
      )}
    </Screen>
  );
}
