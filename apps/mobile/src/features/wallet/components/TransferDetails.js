import { setStringAsync } from 'expo-clipboard';

import { PromptPayQr } from './PromptPayQr';
import { Avatar, ListCard, ListRow, TextLink } from '../../../components/ui';
import { showToast } from '../../../state/toast';
import { findBank, formatAccountNumber } from '../banks';
import { formatPromptPayId } from '../promptPay';

function CopyLink({ name, text }) {
  async function copyText() {
    const isCopied = await setStringAsync(text);
    showToast(isCopied ? `คัดลอก${name}แล้ว` : `คัดลอก${name}ไม่สำเร็จ`);
  }

  return (
    <TextLink icon="content-copy" label="คัดลอก" aria-label={`คัดลอก${name}`} onPress={copyText} />
  );
}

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
