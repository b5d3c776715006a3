import { Card, Icon, Row, Screen, ScrollBody, Text } from '../../../components/ui';

const SECTIONS = [
  {
    icon: 'card-account-details-outline',
    title: 'ข้อมูลที่เราเก็บ',
    body: 'ชื่อ เบอร์มือถือ อีเมลหรือรหัสผู้ใช้ LINE รวมถึงการจอง รายการเงิน แต้ม รูปสลิป รีวิว และแชทของคุณ เราใช้ข้อมูลเหล่านี้เพื่อให้บริการในแอปเท่านั้น',
  },
  {
    icon: 'storefront-outline',
    title: 'ใครเห็นข้อมูลของคุณ',
    body: 'ร้านที่คุณเคยจอง เติมเงิน หรือแชทด้วย จะเห็นชื่อ เบอร์มือถือ และประวัติเฉพาะของร้านนั้น ส่วนรีวิวและชื่อผู้เขียนจะแสดงต่อทุกคน',
  },
  {
    icon: 'map-marker-outline',
    title: 'ตำแหน่งและรูปภาพ',
    body: 'เราใช้ตำแหน่งเพื่อเรียงร้านตามระยะทาง และไม่บันทึกไว้ในเซิร์ฟเวอร์ ข้อมูลตำแหน่งที่ติดมากับรูปจะถูกลบก่อนเก็บ',
  },
  {
    icon: 'connection',
    title: 'บริการภายนอก',
    body: 'เราใช้ LINE เพื่อเข้าสู่ระบบ Google Maps เพื่อแสดงแผนที่ และ Bugsnag เพื่อรับรายงานเมื่อแอปขัดข้อง รายงานมีรหัสผู้ใช้และรุ่นของเครื่อง แต่ไม่มีข้อความแชทหรือรูปสลิป',
  },
  {
    icon: 'shield-check-outline',
    title: 'สิทธิ์ของคุณ',
    body: 'คุณแก้ไขข้อมูล ปิดการแจ้งเตือน หรือลบบัญชีได้เองที่หน้าบัญชี เมื่อลบบัญชี เราจะลบข้อมูลส่วนตัว แชท และรูปสลิป พร้อมยกเลิกการเชื่อมต่อกับ LINE ส่วนรายการเงินและรีวิวจะคงอยู่โดยไม่มีชื่อของคุณ',
  },
];

export function PrivacyNoticeScreen() {
  return (
    <Screen title="นโยบายความเป็นส่วนตัว">
      <ScrollBody>
        {SECTIONS.map(({ icon, title, body }) => (
          <Card key={title}>
            <Row>
              <Icon name={icon} />
              <Text role="heading" variant="section">
                {title}
              </Text>
            </Row>
            <Text>{body}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
