import { Screen } from '../../../../components/ui';
import { describeService } from '../../../booking/shopSelection';
import { isActive, listServiceStaff } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';
import { CatalogList, CatalogRow } from '../components/CatalogList';

export function ServicesScreen({ navigation }) {
  const { staff } = useWorkplace();
  const renderService = (service) => (
    <CatalogRow
      row={service}
      icon="tag-outline"
      subtitle={describeService(service)}
      warning={!listServiceStaff(staff, service.id).some(isActive) && 'ยังไม่มีผู้ให้บริการ'}
      onPress={() => navigation.navigate('EditService', { serviceId: service.id })}
    />
  );
  return (
    <Screen title="บริการ">
      <CatalogList
        selectRows={({ services }) => services}
        renderItem={renderService}
        emptyStateProps={{
          icon: 'tag-outline',
          title: 'ยังไม่มีบริการ',
          message: 'ใส่ชื่อ ราคา และระยะเวลา ให้ลูกค้าเลือกจอง',
        }}
        addLabel="เพิ่มบริการ"
        onAddPress={() => navigation.navigate('EditService')}
      />
    </Screen>
  );
}
