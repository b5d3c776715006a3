import { Screen, Text } from '../../../../components/ui';
import { CatalogList, CatalogRow } from '../components/CatalogList';
import { formatHours } from '../hours';

export function BranchesScreen({ navigation }) {
  const renderBranch = (branch) => (
    <CatalogRow
      row={branch}
      icon="map-marker-outline"
      subtitle={branch.address}
      warning={!branch.isBookable && 'ยังไม่มีผู้ให้บริการ'}
      onPress={() => navigation.navigate('EditBranch', { branchId: branch.id })}
    >
      <Text variant="label">{formatHours(branch.hours)}</Text>
    </CatalogRow>
  );
  return (
    <Screen title="สาขา">
      <CatalogList
        selectRows={({ branches }) => branches}
        renderItem={renderBranch}
        emptyStateProps={{
          icon: 'map-marker-outline',
          title: 'ยังไม่มีสาขา',
          message: 'ใส่ที่ตั้ง ให้ลูกค้าแถวนั้นหาร้านเจอ',
        }}
        addLabel="เพิ่มสาขา"
        onAddPress={() => navigation.navigate('EditBranch')}
      />
    </Screen>
  );
}
