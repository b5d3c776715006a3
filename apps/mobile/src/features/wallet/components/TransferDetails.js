import { PromptPayQr } from './PromptPayQr';
import { CopyLink } from '../../../components/CopyLink';
import { Avatar, ListCard, ListRow } from '../../../components/ui';
import { findBank, formatAccountNumber } from '../banks';
import { formatPromptPayId } from '../promptPay';

/** `amountBaht` is undefined until the customer has chosen a valid amount. */
export function TransferDetails({ settings, amountBaht }) {
  const { bankCode, bankAccountNumber, bankAccountName, promptpayId } = settings;
  return (
    <ListCard>
      {promptpayId && amountBaht && (
        <PromptPayQr promptpayId={promptpayId} amountBaht={amountBaht} />
      )}
      {promptpayId && !amountBaht && (
        <ListRow
          title="QR พร้อมเพย์"
          subtitle="จะแสดงเมื่อเลือกจำนวนเงินแล้ว"
          leading={<Avatar isSquare icon="qrcode" />}
        />
      )}
      <ListRow title={bankAccountName} subtitle="ชื่อบัญชี" />
      {bankAccountNumber && (
        <ListRow
          title={formatAccountNumber(bankAccountNumber)}
          subtitle={findBank(bankCode)?.name}
          trailing={<CopyLink name="เลขบัญชี" text={bankAccountNumber} />}
        />
      )}
      {promptpayId && !bankAccountNumber && (
        <ListRow
          title={formatPromptPayId(promptpayId)}
          subtitle="พร้อมเพย์"
          trailing={<CopyLink name="เลขพร้อมเพย์" text={promptpayId} />}
        />
      )}
    </ListCard>
  );
}
