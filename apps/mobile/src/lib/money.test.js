import { formatSatang, parseSatang } from './money';

test.each([
  [105_000, '฿1,050'],
  [105, '฿1.05'],
  [-5000, '-฿50'],
  [0, '฿0'],
])('%d satang is shown as %s', (satang, expectedText) => {
  expect(formatSatang(satang)).toBe(expectedText);
});

test.each(['1200', '1,200', ' ฿1,200.00 ', '1200 บาท', '1,200.-', '๑๒๐๐'])(
  '"%s" is 1,200 baht',
  (text) => {
    expect(parseSatang(text)).toBe(120_000);
  },
);

test('an amount that floating point rounds down is exact', () => {
  expect(parseSatang('19.99')).toBe(1999);
});

test.each(['', 'abc', '12,5', '1.234', '-5'])('"%s" is not an amount', (text) => {
  expect(parseSatang(text)).toBeNull();
});
