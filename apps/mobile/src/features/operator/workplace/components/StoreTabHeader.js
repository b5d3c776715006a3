import { TabHeader, Text } from '../../../../components/ui';
import { useWorkplace } from '../useWorkplace';

/** The header of a tab that covers all of the store's branches. */
export function StoreTabHeader(props) {
  const { store } = useWorkplace();
  return (
    <TabHeader {...props}>
      <Text variant="caption" numberOfLines={1}>
        {store.name}
      </Text>
    </TabHeader>
  );
}
