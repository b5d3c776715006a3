import { StyleSheet, View } from 'react-native';

import { PhotoCarousel } from './PhotoCarousel';
import { Avatar, ListRow, RowGroup } from '../../../components/ui';
import { joinParts } from '../../../lib/text';
import { radii, spacing } from '../../../theme';
import { listBranchServices } from '../../booking/shopSelection';

const PHOTO_STYLE = { width: 132, height: 132, borderRadius: radii.md };

function describeStaffServices(staff, branchServices) {
  const services = branchServices.filter(({ id }) => staff.serviceIds.includes(id));
  return services.length > 1 && services.length === branchServices.length
    ? 'ให้บริการทุกรายการ'
    : joinParts(...services.map(({ name }) => name));
}

function StaffPortfolio({ staff, branchServices }) {
  return (
    <>
      <ListRow
        title={staff.name}
        subtitle={describeStaffServices(staff, branchServices)}
        leading={<Avatar name={staff.name} />}
      />
      {staff.photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoCarousel
            usesThumbnails
            title={`ผลงานของ${staff.name}`}
            photos={staff.photos}
            photoStyle={PHOTO_STYLE}
            gap={spacing.sm}
          />
        </View>
      )}
    </>
  );
}

export function StaffPortfolios({ shop, branch }) {
  const branchStaff = shop.staff.filter((staff) => staff.branchId === branch.id);
  if (branchStaff.length === 0) {
    return <ListRow title="สาขานี้ยังไม่มีผลงานให้ชม" subtitle="สอบถามร้านทางแชทได้เลย" />;
  }
  return (
    <RowGroup>
      {branchStaff.map((staff) => (
        <StaffPortfolio
          key={staff.id}
          staff={staff}
          branchServices={listBranchServices(shop, branch)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  photos: { paddingBottom: spacing.lg },
});
