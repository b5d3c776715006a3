import { useState } from 'react';

import { useVouchersQuery } from '../../../api/loyalty';
import { Icon, ListCard, ListRow, OptionSheet } from '../../../components/ui';
import { REWARD_KINDS, formatVoucherValidity } from '../../loyalty/rewards';

/** `value` is a voucher's code, or undefined for none. Shows nothing if there is no choice. */
export function VoucherSelector({ storeId, value, onChange }) {
  const { data: activeVouchers = [] } = useVouchersQuery(storeId, { isActive: true });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const vouchers = activeVouchers.filter((voucher) => voucher.kind !== 'item');
  if (vouchers.length === 0 && value === undefined) {
    return null;
  }

  const selectedVoucher = vouchers.find((voucher) => voucher.code === value);
  const options = vouchers.map((voucher) => ({
    value: voucher.code,
    label: voucher.title,
    detail: formatVoucherValidity(voucher),
    icon: REWARD_KINDS[voucher.kind].icon,
  }));
  return (
    <>
      <ListCard>
        <ListRow
          title={selectedVoucher?.title ?? 'ใช้คูปองส่วนลด'}
          subtitle={selectedVoucher ? 'แตะเพื่อเปลี่ยนคูปอง' : `คุณมี ${vouchers.length} ใบ`}
          leading={<Icon name="ticket-percent-outline" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <OptionSheet
          title="เลือกคูปอง"
          options={[...options, { value: undefined, label: 'ไม่ใช้คูปอง', icon: 'close' }]}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
