/** `digitCount` is the usual length of an account number. It is unofficial, so it never refuses one. */
export const BANKS = [
  { code: '004', name: 'ธนาคารกสิกรไทย', digitCount: 10 },
  { code: '014', name: 'ธนาคารไทยพาณิชย์', digitCount: 10 },
  { code: '006', name: 'ธนาคารกรุงไทย', digitCount: 10 },
  { code: '002', name: 'ธนาคารกรุงเทพ', digitCount: 10 },
  { code: '025', name: 'ธนาคารกรุงศรีอยุธยา', digitCount: 10 },
  { code: '011', name: 'ธนาคารทหารไทยธนชาต', digitCount: 10 },
  { code: '030', name: 'ธนาคารออมสิน', digitCount: 12 },
  { code: '034', name: 'ธ.ก.ส.', digitCount: 12 },
  { code: '033', name: 'ธนาคารอาคารสงเคราะห์', digitCount: 12 },
  { code: '024', name: 'ธนาคารยูโอบี', digitCount: 10 },
  { code: '022', name: 'ธนาคารซีไอเอ็มบี', digitCount: 10 },
  { code: '069', name: 'ธนาคารเกียรตินาคินภัทร', digitCount: 10 },
  { code: '067', name: 'ธนาคารทิสโก้', digitCount: 14 },
  { code: '066', name: 'ธนาคารอิสลาม', digitCount: 10 },
  { code: '073', name: 'ธนาคารแลนด์ แอนด์ เฮ้าส์' },
  { code: '071', name: 'ธนาคารไทยเครดิต' },
  { code: '070', name: 'ธนาคารไอซีบีซี' },
];

export const findBank = (bankCode) => BANKS.find((bank) => bank.code === bankCode);

/** "012-3-45678-9" for 10 digits, and groups of four for any other length. */
export function formatAccountNumber(digits) {
  return digits.length === 10
    ? digits.replace(/(\d{3})(\d)(\d{5})(\d)/, '$1-$2-$3-$4')
    : digits.replace(/\d{4}(?=\d)/g, '$&-');
}
