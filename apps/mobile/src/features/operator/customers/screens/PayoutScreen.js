import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { useRecordPayoutMutation } from '../../../../api/customers';
import { FormBody, TextField, useZodForm } from '../../../../components/form';
import {
  Card,
  Chip,
  Divider,
  EmptyState,
  Notice,
  Row,
  ScrollBody,
  SummaryRow,
} from '../../../../components/ui';
import { formatAmount, formatSatang, parseSatang } from '../../../../lib/money';
import { useRequestId } from '../../../../lib/useRequestId';
import { createSatangSchema, createTextSchema } from '../../../../lib/validation';
import { CustomerIdentity } from '../components/CustomerIdentity';
import { CustomerScreen } from '../components/CustomerScreen';
import { PayoutDialog } from '../components/PayoutDialog';

function AmountPreset({ control, label, amountSatang }) {
  const { field } = useController({ control, name: 'transferredSatang' });
  return (
    <Chip
      isTile
      label={formatSatang(amountSatang)}
      detail={label}
      isSelected={parseSatang(field.value) === amountSatang}
      onPress={() => field.onChange(formatAmount(amountSatang))}
    />
  );
}

function PayoutForm({ storeId, customer }) {
  const navigation = useNavigation();
  const { customerId, balanceSatang, grantedBonusSatang } = customer;
  const requestId = useRequestId();
  const mutation = useRecordPayoutMutation(storeId, customerId);
  const [payout, setPayout] = useState(null);
  const schema = z.object({
    transferredSatang: createSatangSchema(0, balanceSatang),
    note: createTextSchema(1000),
  });
  const form = useZodForm(schema, { transferredSatang: formatAmount(balanceSatang), note: '' });

  function handleSubmit(values) {
    mutation.reset();
    setPayout({ ...values, requestId, expectedBalanceSatang: balanceSatang });
  }

  if (balanceSatang === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="wallet-outline"
          title="ไม่มีเงินที่ต้องโอนคืน"
          message="กระเป๋าเงินของลูกค้าคนนี้เหลือ ฿0"
          action={{ label: 'กลับไปหน้าลูกค้า', variant: 'outline', onPress: navigation.goBack }}
        />
      </ScrollBody>
    );
  }
  return (
    <FormBody form={form} mutation={mutation} submitLabel="บันทึกการโอนคืน" onSubmit={handleSubmit}>
      <Notice title="โอนผ่านแอปธนาคารของคุณก่อน">แล้วจึงบันทึกยอดที่โอนให้ลูกค้าที่นี่</Notice>
      <Card>
        <CustomerIdentity customer={customer} />
        <Divider />
        <SummaryRow isTotal label="เงินในกระเป๋า" value={formatSatang(balanceSatang)} />
        <SummaryRow label="โบนัสที่ร้านเคยให้" value={formatSatang(grantedBonusSatang)} />
      </Card>
      <Card gap="lg">
        <TextField
          control={form.control}
          name="transferredSatang"
          label="ยอดที่โอนคืนจริง"
          unit="บาท"
          inputMode="decimal"
        />
        {grantedBonusSatang > 0 && (
          <Row wrap role="radiogroup">
            <AmountPreset control={form.control} label="คืนทั้งหมด" amountSatang={balanceSatang} />
            <AmountPreset
              control={form.control}
              label="ไม่รวมโบนัส"
              amountSatang={Math.max(0, balanceSatang - grantedBonusSatang)}
            />
          </Row>
        )}
        <TextField
          control={form.control}
          name="note"
          label="หมายเหตุ (ไม่บังคับ)"
          placeholder="เช่น โอนเข้าพร้อมเพย์"
          hint="ลูกค้าจะเห็นหมายเหตุนี้"
        />
      </Card>
      {/* A refusal returns to the form, which shows the error beside the current balance. */}
      {payout && !mutation.isError && (
        <PayoutDialog payout={payout} mutation={mutation} onClose={() => setPayout(null)} />
      )}
    </FormBody>
  );
}

export const PayoutScreen = () => <CustomerScreen title="โอนเงินคืน" Content={PayoutForm} />;
