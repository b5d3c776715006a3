import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useFulfillVoucherMutation } from '../../../../api/loyalty';
import {
  Button,
  Card,
  ConfirmDialog,
  Divider,
  Footer,
  Notice,
  ScrollBody,
  Stack,
  SummaryRow,
  Text,
} from '../../../../components/ui';
import { playSuccessHaptic } from '../../../../lib/haptics';
import { formatCode, formatCustomerName } from '../../../../lib/text';
import { sizes } from '../../../../theme';
import { RewardIcon } from '../../../loyalty/components/RewardIcon';
import { formatBenefit, formatVoucherValidity } from '../../../loyalty/rewards';

function VoucherDetails({ voucher }) {
  return (
    <Card gap="md">
      <Stack gap="sm" align="center">
        <RewardIcon
          kind={voucher.kind}
          isAvailable={voucher.status === 'active'}
          size={sizes.thumbnail}
        />
        <Text role="heading" variant="section" align="center">
          {voucher.title}
        </Text>
      </Stack>
      <Divider />
      <SummaryRow label="ลูกค้า" value={formatCustomerName(voucher.customerName)} />
      <SummaryRow label="สิทธิ์" value={formatBenefit(voucher)} />
      <SummaryRow label="รหัส" value={formatCode(voucher.code)} />
    </Card>
  );
}

function ValidityNotice({ voucher }) {
  const isActive = voucher.status === 'active';
  return (
    <Notice tone={isActive ? 'success' : 'error'} title={isActive ? 'คูปองนี้ใช้ได้' : 'คูปองนี้ใช้ไม่ได้'}>
      {formatVoucherValidity(voucher)}
    </Notice>
  );
}

function DiscountNotice() {
  const navigation = useNavigation();
  const openQueue = () => navigation.popTo('OperatorTabs', { screen: 'Queue' });
  return (
    <Notice title="ส่วนลดใช้ตอนคิดเงิน" action={{ label: 'ไปที่คิววันนี้', onPress: openQueue }}>
      แตะ “ใช้คูปองของลูกค้า” ในหน้าคิดเงิน
    </Notice>
  );
}

export function VoucherResult({ storeId, voucher, onReset }) {
  const mutation = useFulfillVoucherMutation(storeId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isUsable = voucher.status === 'active' && !mutation.isSuccess;
  const isItem = voucher.kind === 'item';

  function handleFulfilled() {
    playSuccessHaptic();
    setIsDialogOpen(false);
  }

  return (
    <>
      <ScrollBody>
        {mutation.isSuccess ? (
          <Notice tone="success" title="บันทึกการมอบของรางวัลแล้ว">
            คูปองนี้ใช้ซ้ำไม่ได้อีก
          </Notice>
        ) : (
          <ValidityNotice voucher={voucher} />
        )}
        <VoucherDetails voucher={voucher} />
        {isUsable && !isItem && <DiscountNotice />}
      </ScrollBody>
      <Footer>
        {isUsable && isItem && (
          <Button needsNetwork label="มอบของรางวัล" onPress={() => setIsDialogOpen(true)} />
        )}
        <Button variant="outline" label="ตรวจคูปองใบอื่น" onPress={onReset} />
      </Footer>
      {isDialogOpen && (
        <ConfirmDialog
          title="มอบของรางวัลนี้?"
          message={`คูปอง “${voucher.title}” ของ${formatCustomerName(voucher.customerName)}จะถูกใช้ และย้อนกลับไม่ได้`}
          confirmLabel="ยืนยันการมอบ"
          mutation={mutation}
          onConfirm={() => mutation.mutate(voucher.code, { onSuccess: handleFulfilled })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
