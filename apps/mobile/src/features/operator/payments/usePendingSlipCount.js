import { usePendingTopupCountQuery } from '../../../api/topups';
import { useWorkplace } from '../workplace/useWorkplace';

export function usePendingSlipCount() {
  const { storeId } = useWorkplace();
  return usePendingTopupCountQuery(storeId).data?.count ?? 0;
}
