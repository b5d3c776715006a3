import { z } from 'zod';

import { usePromotionsQuery, useSavePromotionMutation } from '../../../../api/promotions';
import { FormBody, TextField, useSubmitAndGoBack, useZodForm } from '../../../../components/form';
import { Card, Notice, QueryScreen } from '../../../../components/ui';
import { getToday, shiftDate } from '../../../../lib/dates';
import { createNameSchema, createTextSchema } from '../../../../lib/validation';
import { DateRangeField } from '../../workplace/components/DateRangeField';
import { useWorkplace } from '../../workplace/useWorkplace';
import { FollowerNotice } from '../components/FollowerNotice';
import { PromotionPreview } from '../components/PromotionPreview';
import { toDateRange, toInstantRange } from '../promotionDates';

const DEFAULT_DAY_COUNT = 7;

const schema = z
  .object({
    title: createNameSchema('กรุณาตั้งชื่อโปรโมชัน'),
    body: createTextSchema(1000),
    dateRange: z
      .object({ firstDate: z.string(), lastDate: z.string() })
      .refine(({ lastDate }) => lastDate >= getToday(), 'วันสุดท้ายผ่านไปแล้ว กรุณาเลือกวันใหม่'),
  })
  .transform(({ title, body, dateRange }) => ({ title, body, ...toInstantRange(dateRange) }));

function getDefaultValues(promotion) {
  if (promotion) {
    return { title: promotion.title, body: promotion.body, dateRange: toDateRange(promotion) };
  }
  const firstDate = getToday();
  const lastDate = shiftDate(firstDate, DEFAULT_DAY_COUNT - 1);
  return { title: '', body: '', dateRange: { firstDate, lastDate } };
}

function PromotionForm({ storeId, promotion }) {
  const form = useZodForm(schema, getDefaultValues(promotion));
  const mutation = useSavePromotionMutation(storeId, promotion?.id);
  const submitForm = useSubmitAndGoBack(mutation, 'บันทึกโปรโมชันแล้ว');
  return (
    <FormBody
      form={form}
      mutation={mutation}
      submitLabel={promotion ? 'บันทึก' : 'เผยแพร่โปรโมชัน'}
      onSubmit={submitForm}
    >
      <Card gap="lg">
        <TextField
          control={form.control}
          name="title"
          label="ชื่อโปรโมชัน"
          placeholder="เช่น ลด 20% ทุกวันอังคาร"
        />
        <TextField
          multiline
          control={form.control}
          name="body"
          label="รายละเอียด (ไม่บังคับ)"
          placeholder="เช่น บริการที่ร่วมรายการ"
          hint="หากมีส่วนลด ให้ปรับราคาเองตอนคิดเงิน"
        />
        <DateRangeField
          control={form.control}
          name="dateRange"
          label="ช่วงวันที่"
          hint="แสดงในหน้าร้านจนถึงเที่ยงคืนของวันสุดท้าย"
          minDate={getToday()}
        />
      </Card>
      <PromotionPreview control={form.control} />
      {promotion?.sentAt ? (
        <Notice icon="bell-check-outline" title="แจ้งผู้ติดตามแล้ว">
          การแก้ไขจะไม่แจ้งซ้ำ หากต้องการแจ้งอีกครั้ง ให้สร้างโปรโมชันใหม่
        </Notice>
      ) : (
        <FollowerNotice storeId={storeId} />
      )}
    </FormBody>
  );
}

export function EditPromotionScreen({ route }) {
  const { storeId } = useWorkplace();
  const query = usePromotionsQuery(storeId);
  const promotion = query.data?.find(({ id }) => id === route.params?.promotionId);
  return (
    <QueryScreen query={query} title={promotion ? 'แก้ไขโปรโมชัน' : 'สร้างโปรโมชัน'}>
      {() => <PromotionForm storeId={storeId} promotion={promotion} />}
    </QueryScreen>
  );
}
