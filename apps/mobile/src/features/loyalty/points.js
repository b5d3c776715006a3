import { formatBaht } from '../../lib/money';
import { formatNumber } from '../../lib/numbers';

/** "1,200 แต้ม" */
export const formatPoints = (points) => `${formatNumber(points)} แต้ม`;

/** "รับ 1 แต้ม ทุก ฿10" */
export function formatEarningRule({ earnPoints, earnBaht }) {
  return earnPoints === 0
    ? 'ร้านยังไม่เปิดสะสมแต้ม'
    : `รับ ${formatPoints(earnPoints)} ทุก ${formatBaht(earnBaht)}`;
}
