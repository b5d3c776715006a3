import { useAdjustPointsMutation } from '../../../../api/customers';
import { useSubmitAndGoBack } from '../../../../components/form';
import { useRequestId } from '../../../../lib/useRequestId';
import { createIntegerSchema } from '../../../../lib/validation';
import { formatPoints } from '../../../loyalty/points';
import { AdjustmentForm } from '../components/AdjustmentForm';
import { CustomerScreen } from '../components/CustomerScreen';

const MAX_POINTS = 1_000_000;

const amountSchema = createIntegerSchema(1, MAX_POINTS);

function PointsForm({ storeId, customer }) {
  const requestId = useRequestId();
  const mutation = useAdjustPointsMutation(storeId, customer.customerId);
  const submitForm = useSubmitAndGoBack(mutation, 'ปรับแต้มแล้ว');
  return (
    <AdjustmentForm
      customer={customer}
      currentAmount={customer.membership.points}
      amountSchema={amountSchema}
      amountFieldProps={{ label: 'จำนวนแต้ม', unit: 'แต้ม', inputMode: 'numeric' }}
      formatAmount={formatPoints}
      mutation={mutation}
      onSubmit={(adjustment) => submitForm({ requestId, ...adjustment })}
    />
  );
}

export const AdjustPointsScreen = () => <CustomerScreen title="ปรับแต้ม" Content={PointsForm} />;
