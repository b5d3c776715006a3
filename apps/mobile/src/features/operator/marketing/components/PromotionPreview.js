import { useWatch } from 'react-hook-form';

import { StoreAvatar } from '../../../../components/StoreCover';
import { Card, Row, SectionHeader, Text } from '../../../../components/ui';
import { PromotionNotice } from '../../../store/components/PromotionNotice';
import { useWorkplace } from '../../workplace/useWorkplace';
import { toInstantRange } from '../promotionDates';

export function PromotionPreview({ control }) {
  const { store } = useWorkplace();
  const { title, body, dateRange } = useWatch({ control });
  const promotion = {
    title: title.trim() || 'ชื่อโปรโมชันของคุณ',
    body: body.trim(),
    ...toInstantRange(dateRange),
  };
  return (
    <>
      <SectionHeader title="ตัวอย่างที่ลูกค้าเห็น" />
      <Card gap="md">
        <Row gap="md">
          <StoreAvatar store={store} />
          <Text variant="strong">{store.name}</Text>
        </Row>
        <PromotionNotice promotion={promotion} />
      </Card>
    </>
  );
}
