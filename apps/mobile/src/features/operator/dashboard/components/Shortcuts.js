import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Grid, SectionHeader, Text, Touchable } from '../../../../components/ui';
import { CATEGORIES } from '../../../../lib/categories';
import { radii, spacing } from '../../../../theme';
import { useWorkplace } from '../../workplace/useWorkplace';

const MIN_SHORTCUT_WIDTH = 84;

function ShortcutGroup({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <Card padding="sm">
        <Grid minColumnWidth={MIN_SHORTCUT_WIDTH}>{children}</Grid>
      </Card>
    </>
  );
}

function Shortcut({ label, icon, routeName, params }) {
  const navigation = useNavigation();
  return (
    <Touchable style={styles.shortcut} onPress={() => navigation.navigate(routeName, params)}>
      <Avatar icon={icon} />
      <Text variant="caption" color="text" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts({ reportParams }) {
  const { store, branch, isOwner } = useWorkplace();
  return (
    <>
      <ShortcutGroup title="จัดการร้าน">
        <Shortcut label="ลูกค้า" icon="card-account-details-outline" routeName="Customers" />
        {isOwner && (
          <Shortcut label="รายงาน" icon="chart-bar" routeName="Reports" params={reportParams} />
        )}
        <Shortcut label="โปรโมชัน" icon="bullhorn-outline" routeName="Promotions" />
        <Shortcut label="รีวิว" icon="star-outline" routeName="StoreReviews" />
        {branch && <Shortcut label="เพิ่มนัด" icon="calendar-plus" routeName="AddBooking" />}
        {branch && (
          <Shortcut label="วันหยุด" icon="calendar-remove-outline" routeName="Availability" />
        )}
        {branch && (
          <Shortcut
            label="นัดต้องเลื่อน"
            icon="calendar-alert"
            routeName="Conflicts"
            params={{ branchId: branch.id }}
          />
        )}
        <Shortcut label="ลิงก์ร้าน" icon="link-variant" routeName="ShopLink" />
      </ShortcutGroup>
      <ShortcutGroup title="ตั้งค่าร้าน">
        <Shortcut label="ข้อมูลร้าน" icon="storefront-outline" routeName="EditStore" />
        <Shortcut label="สาขา" icon="map-marker-outline" routeName="Branches" />
        <Shortcut label="บริการ" icon={CATEGORIES[store.category].icon} routeName="Services" />
        <Shortcut label="ผู้ให้บริการ" icon="account-outline" routeName="StaffList" />
        <Shortcut label="ของรางวัล" icon="gift-outline" routeName="RewardSetup" />
        {isOwner && <Shortcut label="แต้มสมาชิก" icon="crown-outline" routeName="LoyaltySettings" />}
        {isOwner && <Shortcut label="การรับเงิน" icon="bank-outline" routeName="PaymentSettings" />}
        {isOwner && <Shortcut label="ทีมงาน" icon="account-group-outline" routeName="Team" />}
      </ShortcutGroup>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
