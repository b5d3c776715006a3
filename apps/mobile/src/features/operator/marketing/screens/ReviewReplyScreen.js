import { z } from 'zod';

import { useReviewsQuery, useSaveReplyMutation } from '../../../../api/reviews';
import { FormBody, TextField, useSubmitAndGoBack, useZodForm } from '../../../../components/form';
import { Card, EmptyState, ListCard, QueryScreen, ScrollBody } from '../../../../components/ui';
import { createTextSchema } from '../../../../lib/validation';
import { ReviewRow } from '../../../reviews/components/ReviewRow';
import { useWorkplace } from '../../workplace/useWorkplace';

const schema = z.object({ text: createTextSchema(500).min(1, 'กรุณาพิมพ์คำตอบ') });

function ReplyForm({ storeId, review }) {
  const form = useZodForm(schema, { text: review.reply ?? '' });
  const mutation = useSaveReplyMutation(storeId, review.id);
  const submitForm = useSubmitAndGoBack(mutation, 'ตอบกลับรีวิวแล้ว');
  return (
    <FormBody form={form} mutation={mutation} submitLabel="ส่งคำตอบ" onSubmit={submitForm}>
      <ListCard>
        <ReviewRow review={{ ...review, reply: null }} />
      </ListCard>
      <Card>
        <TextField
          multiline
          control={form.control}
          name="text"
          label="คำตอบของร้าน"
          placeholder="เช่น ขอบคุณที่มาใช้บริการ"
          hint="ทุกคนจะเห็นคำตอบนี้ในหน้าร้าน"
        />
      </Card>
    </FormBody>
  );
}

export function ReviewReplyScreen({ navigation, route }) {
  const { storeId } = useWorkplace();
  const query = useReviewsQuery(storeId);
  // After a reload of the mini-app, the list's later pages are no longer loaded.
  const review = query.data?.find(({ id }) => id === route.params.reviewId);
  return (
    <QueryScreen query={query} title="ตอบกลับรีวิว">
      {() =>
        review ? (
          <ReplyForm storeId={storeId} review={review} />
        ) : (
          <ScrollBody>
            <EmptyState
              icon="star-outline"
              title="กรุณาเลือกรีวิวอีกครั้ง"
              message="เลือกรีวิวที่จะตอบได้จากหน้ารีวิวของร้าน"
              action={{ label: 'ดูรีวิวของร้าน', onPress: () => navigation.popTo('StoreReviews') }}
            />
          </ScrollBody>
        )
      }
    </QueryScreen>
  );
}
