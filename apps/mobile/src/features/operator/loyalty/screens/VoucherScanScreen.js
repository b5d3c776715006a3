import { useLookUpVoucherMutation } from '../../../../api/loyalty';
import { ErrorNotice, Screen, ScrollBody } from '../../../../components/ui';
import { SettingsCard } from '../../workplace/components/SettingsCard';
import { useWorkplace } from '../../workplace/useWorkplace';
import { VoucherCodeEntry } from '../components/VoucherCodeEntry';
import { VoucherResult } from '../components/VoucherResult';

export function VoucherScanScreen() {
  const { storeId } = useWorkplace();
  const lookup = useLookUpVoucherMutation(storeId);
  return (
    <Screen title="สแกนคูปอง">
      {lookup.isSuccess ? (
        <VoucherResult storeId={storeId} voucher={lookup.data} onReset={lookup.reset} />
      ) : (
        <ScrollBody>
          <SettingsCard
            icon="ticket-percent-outline"
            title="คูปองของลูกค้า"
            description="สแกน QR หรือพิมพ์รหัสก็ได้"
          >
            <ErrorNotice error={lookup.error} />
            <VoucherCodeEntry isLoading={lookup.isPending} onSubmit={lookup.mutate} />
          </SettingsCard>
        </ScrollBody>
      )}
    </Screen>
  );
}
