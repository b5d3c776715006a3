import { parse } from 'promptparse';

import { createPromptPayPayload, formatPromptPayId } from './promptPay';

const CHECKSUM_TAG_ID = '63';

/**
 * Throws unless the checksum is valid. Payloads are compared by field, because the reference
 * vectors put tag 58 before tag 53 and promptparse puts it after.
 */
function parseFields(payload) {
  const isStrict = true;
  const tags = parse(payload, isStrict).getTags();
  return Object.fromEntries(
    tags.filter(({ id }) => id !== CHECKSUM_TAG_ID).map(({ id, value }) => [id, value]),
  );
}

test.each([
  {
    promptpayId: '0801234567',
    vector: '00020101021129370016A000000677010111011300668012345675802TH530376463046197',
  },
  {
    promptpayId: '1111111111111',
    vector: '00020101021129370016A000000677010111021311111111111115802TH530376463047B5A',
  },
  {
    promptpayId: '012345678901234',
    vector: '00020101021129390016A00000067701011103150123456789012345802TH530376463049781',
  },
  {
    promptpayId: '0000000000',
    amountBaht: 4.22,
    vector: '00020101021229370016A000000677010111011300660000000005802TH530376454044.226304E469',
  },
])(
  'the payload for $promptpayId has the reference fields',
  ({ promptpayId, amountBaht, vector }) => {
    const payload = createPromptPayPayload(promptpayId, amountBaht);

    expect(parseFields(payload)).toEqual(parseFields(vector));
  },
);

test('a whole amount has two decimals and no thousands separator', () => {
  const payload = createPromptPayPayload('0801234567', 1000);

  expect(parseFields(payload)).toMatchObject({ 54: '1000.00' });
});

test.each([
  ['0801234567', '080-123-4567'],
  ['6601234567890', '6601-2345-6789-0'],
])('%s is displayed as %s', (promptpayId, expected) => {
  expect(formatPromptPayId(promptpayId)).toBe(expected);
});
