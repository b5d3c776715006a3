import { useState } from 'react';

import { RewardIcon } from './RewardIcon';
import { VoucherSheet } from './VoucherSheet';
import { ListCard, ListRow, Pill } from '../../../components/ui';
import { formatVoucherValidity } from '../rewards';

export function VoucherCard({ voucher }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isActive = voucher.status === 'active';
  return (
    <>
      <ListCard>
        <ListRow
          title={voucher.title}
          subtitle={formatVoucherValidity(voucher)}
          leading={<RewardIcon kind={voucher.kind} isAvailable={isActive} />}
          trailing={isActive && <Pill icon="qrcode" label="ใช้" />}
          hasChevron={false}
          onPress={isActive ? () => setIsSheetOpen(true) : undefined}
        />
      </ListCard>
      {isSheetOpen && (
        <VoucherSheet title="คูปอง" voucher={voucher} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
