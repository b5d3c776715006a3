import { allowBlank, createIntegerSchema, mobileNumberSchema } from './validation';

test.each(['061-234-5678', '+66 61 234 5678', '+66 061 234 5678', '๐๖๑๒๓๔๕๖๗๘'])(
  '"%s" is the mobile number 0612345678',
  (text) => {
    expect(mobileNumberSchema.parse(text)).toBe('0612345678');
  },
);

test.each(['', '99', '100.5', '50,001'])('"%s" is refused with the allowed range', (text) => {
  const { error } = createIntegerSchema(100, 50_000).safeParse(text);

  expect(error.issues[0].message).toBe('กรุณากรอกจำนวนเต็มตั้งแต่ 100 ถึง 50,000');
});

test('a blank optional field becomes null', () => {
  expect(allowBlank(mobileNumberSchema).parse('  ')).toBeNull();
});
