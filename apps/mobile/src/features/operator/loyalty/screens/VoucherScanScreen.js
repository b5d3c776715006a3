import { useLookUpVoucherMutation } from '../../../../api/loyalty';
import { ErrorNotice, Screen, ScrollBody } from '../../../../components/ui';
import { SettingsCard } from '../../workplace/components/SettingsCard';
import { useWorkplace } from '../../workplace/useWorkplace';
import { VoucherCodeEntry } from '../components/VoucherCodeEntry';
import { VoucherResult } from '../components/VoucherResult';

export function VoucherScanScreen() {
  const { storeId } = useWorkplace();
  const mutation = useLookUpVoucherMutation(storeId);
  return (
    <Screen title="สแกนคูปอง">
      {mutation.isSuccess ? (
        <VoucherResult storeId={storeId} voucher={mutation.data} onReset={mutation.reset} />
      ) : (
        <ScrollBody>
          <SettingsCard
            icon="ticket-percent-outline"
            title="คูปองของลูกค้า"
            description="สแกน QR หรือพิมพ์รหัสก็ได้"
          >
            <ErrorNotice error={mutation.error} />
            <VoucherCodeEntry isLoading={mutation.isPending} onSubmit={mutation.mutate} />
          </SettingsCard>
        </ScrollBody>
      )}
    </Screen>
  );
}
