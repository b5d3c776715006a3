import {
  Avatar,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
  Stack,
  SummaryRow,
  Text,
} from '../../../components/ui';
import { ISO_WEEKDAYS, formatShortDate, formatWeekday, getIsoWeekday } from '../../../lib/dates';
import { dialPhone, openInMapsApp } from '../../../lib/externalLinks';
import { formatBaht } from '../../../lib/money';
import { formatPhone } from '../../../lib/phone';

function formatHours(day) {
  if (!day) {
    return 'ปิด';
  }
  const hours = `${day.open}–${day.close} น.`;
  return day.breakStart ? `${hours}\nพัก ${day.breakStart}–${day.breakEnd} น.` : hours;
}

function WeeklyHours({ branch }) {
  const currentWeekday = getIsoWeekday(branch.businessDate);
  return ISO_WEEKDAYS.map((weekday) => (
    <SummaryRow
      key={weekday}
      label={
        weekday === currentWeekday ? `${formatWeekday(weekday)} (วันนี้)` : formatWeekday(weekday)
      }
      value={formatHours(branch.hours.find((day) => day.weekday === weekday))}
      valueColor={weekday === currentWeekday ? 'primary' : 'text'}
    />
  ));
}

export function ShopDetails({ shop: { store }, branch }) {
  const closedDates = branch.closedDates.filter((date) => date >= branch.businessDate);
  return (
    <Stack gap="sm">
      <RowGroup>
        <ListRow
          title={branch.address}
          subtitle="เปิดในแผนที่"
          leading={<Avatar icon="map-marker-outline" />}
          onPress={() => openInMapsApp(branch)}
        />
        <ListRow
          title={formatPhone(branch.phone)}
          subtitle="โทรหาร้าน"
          leading={<Avatar icon="phone-outline" />}
          onPress={() => dialPhone(branch.phone)}
        />
      </RowGroup>
      <SectionHeader title="เวลาเปิด-ปิด" />
      <WeeklyHours branch={branch} />
      {closedDates.length > 0 && (
        <Notice tone="warning" icon="calendar-remove-outline" title="วันหยุดพิเศษ">
          {closedDates.map(formatShortDate).join(', ')}
        </Notice>
      )}
      {store.description !== '' && (
        <>
          <SectionHeader title="เกี่ยวกับร้าน" />
          <Text>{store.description}</Text>
        </>
      )}
      {store.depositBaht > 0 && (
        <Notice title={`มัดจำ ${formatBaht(store.depositBaht)} ต่อการจอง`}>
          มัดจำใช้หักค่าบริการ และได้คืนเมื่อยกเลิกก่อนเวลานัดอย่างน้อย 2 ชั่วโมง
        </Notice>
      )}
    </Stack>
  );
}
