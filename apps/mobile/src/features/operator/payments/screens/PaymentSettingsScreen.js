import { usePaymentSettingsQuery, useSavePaymentSettingsMutation } from '../../../../api/wallet';
import { FormBody, TextField, useSubmitAndGoBack, useZodForm } from '../../../../components/form';
import { QueryScreen } from '../../../../components/ui';
import { SettingsCard } from '../../workplace/components/SettingsCard';
import { useWorkplace } from '../../workplace/useWorkplace';
import { BankAccountFields } from '../components/BankAccountFields';
import { TierFields } from '../components/TierFields';
import { paymentSettingsSchema, toFormValues } from '../paymentSettingsForm';

function PaymentSettingsForm({ storeId, settings }) {
  const form = useZodForm(paymentSettingsSchema, toFormValues(settings));
  const mutation = useSavePaymentSettingsMutation(storeId);
  const saveSettings = useSubmitAndGoBack(mutation, 'บันทึกการรับเงินแล้ว');

  return (
    <FormBody form={form} mutation={mutation} onSubmit={saveSettings}>
      <SettingsCard icon="bank-outline" title="บัญชีรับเงิน" description="ใช้พร้อมเพย์ บัญชีธนาคาร หรือทั้งคู่">
        <BankAccountFields control={form.control} />
      </SettingsCard>
      <SettingsCard icon="calendar-check-outline" title="มัดจำ" description="หักจากกระเป๋าลูกค้าตอนจอง">
        <TextField
          control={form.control}
          name="depositBaht"
          label="มัดจำต่อการจอง"
          hint="ใส่ 0 หากไม่เก็บมัดจำ ลูกค้าที่ยกเลิกก่อนนัดอย่างน้อย 2 ชั่วโมงจะได้มัดจำคืน"
          unit="บาท"
          inputMode="numeric"
        />
      </SettingsCard>
      <SettingsCard icon="gift-outline" title="โบนัสเติมเงิน" description="คิดจากขั้นสูงสุดที่ยอดเติมถึง">
        <TierFields control={form.control} />
      </SettingsCard>
    </FormBody>
  );
}

export function PaymentSettingsScreen() {
  const { storeId } = useWorkplace();
  return (
    <QueryScreen query={usePaymentSettingsQuery(storeId)} title="การรับเงินและมัดจำ">
      {(settings) => <PaymentSettingsForm storeId={storeId} settings={settings} />}
    </QueryScreen>
  );
}
