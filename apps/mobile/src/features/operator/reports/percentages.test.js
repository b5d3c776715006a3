import { formatPercentage, formatSalesChange } from './percentages';

test.each([
  [2, 3, '67%'],
  [1, 1000, '<1%'],
  [0, 5, '0%'],
  [0, 0, '0%'],
])('%i of %i is %s', (part, total, expected) => {
  expect(formatPercentage(part, total)).toBe(expected);
});

test.each([
  [150_000, 50_000, '300%'],
  [150_100, 50_000, '฿1,501'],
])('a change of %i satang from %i is %s', (changeSatang, previousSatang, expected) => {
  expect(formatSalesChange(changeSatang, previousSatang)).toBe(expected);
});
