import { formatNumber } from '../../../lib/numbers';

/** Returns 0 if `total` is 0. */
export const calculatePercentage = (part, total) => (total === 0 ? 0 : (100 * part) / total);

/** "12%", or "<1%" for a part that would round to nothing. */
export function formatPercentage(part, total) {
  const percentage = Math.round(calculatePercentage(part, total));
  return percentage === 0 && part > 0 ? '<1%' : `${formatNumber(percentage)}%`;
}
