import { useNavigation, useRoute } from '@react-navigation/native';

import { PERIODS } from './periods';
import { formatDateRange, getToday } from '../../../lib/dates';
import { joinParts } from '../../../lib/text';
import { useWorkplace } from '../workplace/useWorkplace';

/**
 * The period and branch of a report, which are the route's parameters: `period` (a key of `PERIODS`,
 * or "custom" with `firstDate` and `lastDate`) and `branchId` (undefined for every branch).
 */
export function useReportFilter() {
  const navigation = useNavigation();
  const { period = 'last7Days', firstDate, lastDate, branchId } = useRoute().params ?? {};
  const { branches } = useWorkplace();
  const preset = PERIODS[period];
  const range = preset?.getRange(getToday()) ?? { firstDate, lastDate };
  const branchName = branches.find(({ id }) => id === branchId)?.name ?? 'ทุกสาขา';
  return {
    period,
    params: { ...range, branchId },
    label: joinParts(branches.length > 1 && branchName, preset?.label ?? formatDateRange(range)),
    setParams: navigation.setParams,
  };
}
