import { useAdjustBalanceMutation } from '../../../../api/customers';
import { useSubmitAndGoBack } from '../../../../components/form';
import { formatSatang } from '../../../../lib/money';
import { useRequestId } from '../../../../lib/useRequestId';
import { createSatangSchema } from '../../../../lib/validation';
import { AdjustmentForm } from '../components/AdjustmentForm';
import { CustomerScreen } from '../components/CustomerScreen';

const amountSchema = createSatangSchema(1);

function BalanceForm({ storeId, customer }) {
  const requestId = useRequestId();
  const mutation = useAdjustBalanceMutation(storeId, customer.customerId);
  const submitForm = useSubmitAndGoBack(mutation, 'ปรับยอดเงินแล้ว');
  return (
    <AdjustmentForm
      customer={customer}
      currentAmount={customer.balanceSatang}
      amountSchema={amountSchema}
      amountFieldProps={{ label: 'จำนวนเงิน', unit: 'บาท', inputMode: 'decimal' }}
      formatAmount={formatSatang}
      mutation={mutation}
      onSubmit={({ delta, reason }) => submitForm({ requestId, amountSatang: delta, reason })}
    />
  );
}

export const AdjustBalanceScreen = () => <CustomerScreen title="ปรับยอดเงิน" Content={BalanceForm} />;
