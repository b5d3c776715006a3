import { useNavigation } from '@react-navigation/native';

import { Avatar, Card, ListRow, Pill, Row, RowGroup, Stack, Text } from '../../../../components/ui';
import { isActive } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';

/** A task leads to its first-run step, or to the list if its rows exist and only need changing. */
function listTasks({ branches, services, staff }) {
  return [
    {
      title: 'เพิ่มสาขา',
      icon: 'map-marker-outline',
      isDone: branches.some(isActive),
      ...(branches.length === 0
        ? { subtitle: 'ที่ตั้งและเวลาเปิด-ปิด', routeName: 'FirstBranch' }
        : { subtitle: 'เปิดใช้งานอย่างน้อย 1 สาขา', routeName: 'Branches' }),
    },
    {
      title: 'เพิ่มบริการ',
      icon: 'tag-outline',
      isDone: services.some(isActive),
      ...(services.length === 0
        ? { subtitle: 'ชื่อ ราคา และระยะเวลา', routeName: 'FirstService' }
        : { subtitle: 'เปิดใช้งานอย่างน้อย 1 บริการ', routeName: 'Services' }),
    },
    {
      title: 'เพิ่มผู้ให้บริการ',
      icon: 'account-outline',
      // Together with the other two, this task makes a branch bookable and hides the checklist.
      isDone: false,
      ...(staff.length === 0
        ? { subtitle: 'คนที่ลูกค้าเลือกจองได้', routeName: 'FirstStaff' }
        : { subtitle: 'ต้องมีคนที่เปิดใช้งานและเลือกบริการแล้ว', routeName: 'StaffList' }),
    },
  ];
}

/** What remains before customers can book. It renders nothing once a branch is bookable. */
export function SetupChecklist() {
  const navigation = useNavigation();
  const workplace = useWorkplace();
  if (workplace.hasBookableBranch) {
    return null;
  }

  const tasks = listTasks(workplace);
  const remainingCount = tasks.filter(({ isDone }) => !isDone).length;
  return (
    <Card gap="xs">
      <Row>
        <Pill tone="warning" label={`เหลืออีก ${remainingCount} ขั้นตอน`} />
      </Row>
      <Stack>
        <Text role="heading" variant="section">
          ตั้งค่าร้านให้พร้อมรับจอง
        </Text>
        <Text variant="caption">ทำครบแล้วลูกค้าจะค้นหาและจองได้</Text>
      </Stack>
      <RowGroup>
        {tasks.map(({ title, subtitle, icon, isDone, routeName }) =>
          isDone ? (
            <ListRow
              key={title}
              title={title}
              subtitle="เรียบร้อยแล้ว"
              leading={<Avatar icon="check" tone="success" />}
            />
          ) : (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<Avatar icon={icon} />}
              onPress={() => navigation.navigate(routeName, { storeId: workplace.storeId })}
            />
          ),
        )}
      </RowGroup>
    </Card>
  );
}
