import { formatPercentage } from './percentages';

test.each([
  [2, 3, '67%'],
  [25, 2, '1,250%'],
  [1, 1000, '<1%'],
  [0, 5, '0%'],
  [0, 0, '0%'],
])('%i of %i is %s', (part, total, expected) => {
  expect(formatPercentage(part, total)).toBe(expected);
});
