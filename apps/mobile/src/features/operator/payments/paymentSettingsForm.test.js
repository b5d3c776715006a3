import { paymentSettingsSchema } from './paymentSettingsForm';

function parseSettings(values) {
  return paymentSettingsSchema.safeParse({
    bankCode: null,
    bankAccountNumber: '',
    bankAccountName: 'บจก. ใบเตย แฮร์',
    promptpayId: '',
    depositBaht: '0',
    tiers: [],
    ...values,
  });
}

test.each([
  ['081-234-5678', '0812345678'],
  ['+66 81 234 5678', '0812345678'],
  ['๐๘๑๒๓๔๕๖๗๘', '0812345678'],
  ['6-6012-34567-89-0', '6601234567890'],
  ['012345678901234', '012345678901234'],
])('PromptPay id %s is sent as %s', (promptpayId, expected) => {
  expect(parseSettings({ promptpayId }).data.promptpayId).toBe(expected);
});

const DUPLICATE_TIERS = [
  { minBaht: '1000', bonusPct: '5' },
  { minBaht: '1,000', bonusPct: '10' },
];

test.each([
  [{ promptpayId: '02-123-4567' }, ['promptpayId']],
  [{ bankCode: '004', bankAccountNumber: '123456789' }, ['bankAccountNumber']],
  [{ bankCode: '004' }, ['bankAccountNumber']],
  [{ bankAccountNumber: '0123456789' }, ['bankCode']],
  [{ promptpayId: '0812345678', bankAccountName: ' ' }, ['bankAccountName']],
  [{ depositBaht: '100' }, ['depositBaht']],
  [{ tiers: DUPLICATE_TIERS }, ['tiers', 1, 'minBaht']],
])('%j is refused at %j', (values, expectedPath) => {
  expect(parseSettings(values).error.issues).toMatchObject([{ path: expectedPath }]);
});
