import { useValidateVoucherMutation } from '../../../../api/checkout';
import { ErrorNotice } from '../../../../components/ui';
import { VoucherCodeEntry } from '../../loyalty/components/VoucherCodeEntry';

export function VoucherForm({ bookingId, onSubmit }) {
  const mutation = useValidateVoucherMutation(bookingId);
  const validateCode = (voucherCode) =>
    mutation.mutate(voucherCode, { onSuccess: () => onSubmit(voucherCode) });
  return (
    <>
      <VoucherCodeEntry isLoading={mutation.isPending} onSubmit={validateCode} />
      <ErrorNotice error={mutation.error} />
    </>
  );
}
