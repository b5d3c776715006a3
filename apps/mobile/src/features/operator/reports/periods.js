import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { shiftDate, toDate } from '../../../lib/dates';

const MAX_DAY_COUNT = 366;

function getMonthStart(date, monthOffset = 0) {
  return toDate(addMonths(startOfMonth(new UTCDate(date)), monthOffset));
}

/** `getRange` takes today's date, and returns an inclusive range. */
export const PERIODS = {
  today: {
    label: 'วันนี้',
    getRange: (today) => ({ firstDate: today, lastDate: today }),
  },
  yesterday: {
    label: 'เมื่อวาน',
    getRange: (today) => ({ firstDate: shiftDate(today, -1), lastDate: shiftDate(today, -1) }),
  },
  last7Days: {
    label: '7 วันล่าสุด',
    getRange: (today) => ({ firstDate: shiftDate(today, -6), lastDate: today }),
  },
  last30Days: {
    label: '30 วันล่าสุด',
    getRange: (today) => ({ firstDate: shiftDate(today, -29), lastDate: today }),
  },
  currentMonth: {
    label: 'เดือนนี้',
    getRange: (today) => ({ firstDate: getMonthStart(today), lastDate: today }),
  },
  previousMonth: {
    label: 'เดือนที่แล้ว',
    getRange: (today) => ({
      firstDate: getMonthStart(today, -1),
      lastDate: shiftDate(getMonthStart(today), -1),
    }),
  },
  last12Months: {
    label: '12 เดือนล่าสุด',
    getRange: (today) => ({ firstDate: getMonthStart(today, -11), lastDate: today }),
  },
};

/** Returns the latest date on which a report that starts on `firstDate` may end. */
export const getMaxLastDate = (firstDate) => shiftDate(firstDate, MAX_DAY_COUNT - 1);
