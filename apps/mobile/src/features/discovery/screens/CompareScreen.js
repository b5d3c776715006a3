import { useComparisonQuery } from '../../../api/discovery';
import { EmptyState, QueryBody, QueryScreen } from '../../../components/ui';
import { ComparisonTable } from '../components/ComparisonTable';

/** `branchIds` is separated by commas. */
export function CompareScreen({ navigation, route }) {
  const query = useComparisonQuery(route.params.branchIds.split(','));
  return (
    <QueryScreen query={query} title="เปรียบเทียบร้าน">
      {(branches) => (
        <QueryBody query={query}>
          {branches.length > 0 ? (
            <ComparisonTable branches={branches} />
          ) : (
            <EmptyState
              icon="store-off-outline"
              title="ร้านที่เลือกปิดรับจองแล้ว"
              message="กรุณาเลือกร้านอื่นมาเปรียบเทียบ"
              action={{ label: 'เลือกร้านใหม่', onPress: navigation.goBack }}
            />
          )}
        </QueryBody>
      )}
    </QueryScreen>
  );
}
