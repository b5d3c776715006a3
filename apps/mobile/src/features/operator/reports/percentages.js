import { formatSatang } from '../../../lib/money';

const MAX_CHANGE_PERCENTAGE = 300;

/** Returns 0 if `total` is 0. */
export const calculatePercentage = (part, total) => (total === 0 ? 0 : (100 * part) / total);

/** "12%", or "<1%" for a part that would round to nothing. */
export function formatPercentage(part, total) {
  const percentage = Math.round(calculatePercentage(part, total));
  return percentage === 0 && part > 0 ? '<1%' : `${percentage}%`;
}

/** "12%", or the amount itself if `previousSatang` is too small a base for a percentage. */
export function formatSalesChange(changeSatang, previousSatang) {
  return calculatePercentage(changeSatang, previousSatang) > MAX_CHANGE_PERCENTAGE
    ? formatSatang(changeSatang)
    : formatPercentage(changeSatang, previousSatang);
}
