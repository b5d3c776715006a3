import { useNavigation } from '@react-navigation/native';

import { CustomerIdentity } from './CustomerIdentity';
import { Card, Divider, Pill, Row, Text, TextLink } from '../../../../components/ui';
import { dialPhone } from '../../../../lib/externalLinks';
import { formatSatang } from '../../../../lib/money';
import { formatNumber } from '../../../../lib/numbers';
import { LEVELS } from '../../../loyalty/levels';
import { RowButton } from '../../workplace/components/RowButton';
import { Statistic } from '../../workplace/components/Statistic';

function NoteCard({ customer: { customerId, note } }) {
  const navigation = useNavigation();
  return (
    <Card gap="xs">
      <Row wrap justify="space-between">
        <Text variant="strong">โน้ตของร้าน</Text>
        <TextLink
          icon="pencil-outline"
          label={note ? 'แก้ไขโน้ต' : 'เพิ่มโน้ต'}
          onPress={() => navigation.navigate('CustomerNote', { customerId })}
        />
      </Row>
      {note ? <Text>{note}</Text> : <Text variant="caption">จดสิ่งที่ลูกค้าชอบหรือแพ้ เห็นเฉพาะทีมงาน</Text>}
    </Card>
  );
}

export function CustomerSummary({ storeId, customer }) {
  const navigation = useNavigation();
  const { customerId, phone, visitCount, noShowCount, balanceSatang, membership } = customer;
  return (
    <>
      <Card gap="md">
        <CustomerIdentity customer={customer}>
          <Pill {...LEVELS[membership.level]} />
        </CustomerIdentity>
        <Divider />
        <Row wrap gap="xs">
          <Statistic label="ใช้บริการ" value={formatNumber(visitCount)} />
          <Statistic
            label="ไม่มาตามนัด"
            value={formatNumber(noShowCount)}
            color={noShowCount > 0 ? 'error' : 'heading'}
          />
          <Statistic label="แต้ม" value={formatNumber(membership.points)} />
          <Statistic label="กระเป๋า" value={formatSatang(balanceSatang)} />
        </Row>
        <Row wrap>
          <RowButton icon="phone-outline" label="โทร" onPress={() => dialPhone(phone)} />
          <RowButton
            icon="chat-outline"
            label="แชท"
            onPress={() => navigation.navigate('ChatThread', { storeId, customerId })}
          />
        </Row>
      </Card>
      <NoteCard customer={customer} />
    </>
  );
}
