import { useRoute } from '@react-navigation/native';

import { useCustomerQuery } from '../../../../api/customers';
import { QueryScreen } from '../../../../components/ui';
import { useWorkplace } from '../../workplace/useWorkplace';

/** Loads the route's `customerId`, and renders `Content` with `storeId` and `customer`. */
export function CustomerScreen({ title, Content }) {
  const { storeId } = useWorkplace();
  const query = useCustomerQuery(storeId, useRoute().params.customerId);
  return (
    <QueryScreen query={query} title={title}>
      {(customer) => <Content storeId={storeId} customer={customer} />}
    </QueryScreen>
  );
}
