import { useNavigation, useRoute } from '@react-navigation/native';

import { PERIODS } from './periods';
import { formatDateRange, getToday } from '../../../lib/dates';
import { joinParts } from '../../../lib/text';
import { findById } from '../workplace/catalog';
import { useWorkplace } from '../workplace/useWorkplace';

/**
 * The period and branch of a report, which are the route's parameters: `period` (a key of `PERIODS`,
 * or "custom" with `firstDate` and `lastDate`) and `branchId` (undefined for every branch).
 * Presets count from `today`, a business date, since sales after midnight belong to the day before.
 */
export function useReportFilter() {
  const navigation = useNavigation();
  const { period = 'last7Days', firstDate, lastDate, branchId } = useRoute().params ?? {};
  const { branch: workplaceBranch, branches } = useWorkplace();
  const branch = findById(branches, branchId);
  const today = (branch ?? workplaceBranch)?.businessDate ?? getToday();
  const preset = PERIODS[period];
  const range = preset?.getRange(today) ?? { firstDate, lastDate };
  const branchName = branch?.name ?? 'ทุกสาขา';
  return {
    period,
    today,
    params: { ...range, branchId },
    label: joinParts(branches.length > 1 && branchName, preset?.label ?? formatDateRange(range)),
    setParams: navigation.setParams,
  };
}
