import { useWatch } from 'react-hook-form';

import { SelectField, TextField } from '../../../../components/form';
import { Notice } from '../../../../components/ui';
import { extractDigits } from '../../../../lib/numbers';
import { BANKS, findBank } from '../../../wallet/banks';

const MIN_DIGIT_COUNT = 10;
const BANK_OPTIONS = BANKS.map(({ code, name }) => ({ value: code, label: name }));
const NO_BANK_OPTION = { value: null, label: 'ไม่ใช้บัญชีธนาคาร' };

function LengthWarning({ bank, digitCount }) {
  if (!bank?.digitCount || digitCount < MIN_DIGIT_COUNT || digitCount === bank.digitCount) {
    return null;
  }
  return (
    <Notice tone="warning" title={`เลขบัญชี${bank.name}มักมี ${bank.digitCount} หลัก`}>
      {`คุณกรอก ${digitCount} หลัก หากถูกต้องก็บันทึกได้`}
    </Notice>
  );
}

export function BankAccountFields({ control }) {
  const [bankCode, accountNumber] = useWatch({ control, name: ['bankCode', 'bankAccountNumber'] });
  return (
    <>
      <TextField
        control={control}
        name="bankAccountName"
        label="ชื่อบัญชี"
        placeholder="ตามที่แสดงในแอปธนาคาร"
      />
      <TextField
        control={control}
        name="promptpayId"
        label="พร้อมเพย์"
        hint="ใช้สร้าง QR ที่ระบุยอดให้ลูกค้าสแกน"
        placeholder="เบอร์มือถือ หรือเลข 13 หลัก"
        inputMode="numeric"
      />
      <SelectField
        control={control}
        name="bankCode"
        label="ธนาคาร"
        placeholder="เลือกธนาคาร"
        options={bankCode ? [NO_BANK_OPTION, ...BANK_OPTIONS] : BANK_OPTIONS}
      />
      <TextField
        control={control}
        name="bankAccountNumber"
        label="เลขบัญชี"
        placeholder="เช่น 012-3-45678-9"
        inputMode="numeric"
      />
      <LengthWarning bank={findBank(bankCode)} digitCount={extractDigits(accountNumber).length} />
    </>
  );
}
