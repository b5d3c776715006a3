import { useController } from 'react-hook-form';
import { z } from 'zod';

import { useBookingQuery } from '../../../api/bookings';
import { useCreateReviewMutation } from '../../../api/reviews';
import { StoreAvatar } from '../../../components/StoreCover';
import { FormBody, TextField, useSubmitAndGoBack, useZodForm } from '../../../components/form';
import { Card, QueryScreen, Stack, Text } from '../../../components/ui';
import { joinParts } from '../../../lib/text';
import { createTextSchema } from '../../../lib/validation';
import { sizes } from '../../../theme';
import { StarInput } from '../components/Stars';

const MAX_TEXT_LENGTH = 500;
const LABELS_BY_STARS = ['แตะดาวเพื่อให้คะแนน', 'ควรปรับปรุง', 'พอใช้', 'ดี', 'ดีมาก', 'ประทับใจมาก'];

const schema = z.object({
  stars: z.number().min(1, 'กรุณาแตะดาวเพื่อให้คะแนน'),
  text: createTextSchema(MAX_TEXT_LENGTH),
});

function ReviewForm({ booking }) {
  const form = useZodForm(schema, { stars: 0, text: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'stars' });
  const mutation = useCreateReviewMutation(booking);
  const submitReview = useSubmitAndGoBack(mutation, 'ส่งรีวิวแล้ว');
  return (
    <FormBody form={form} mutation={mutation} submitLabel="ส่งรีวิว" onSubmit={submitReview}>
      <Card>
        <Stack align="center" gap="xs">
          <StoreAvatar store={booking.store} size={sizes.thumbnail} />
          <Text variant="section" align="center">
            {booking.store.name}
          </Text>
          <Text variant="caption" align="center">
            {joinParts(booking.serviceName, booking.staffName)}
          </Text>
        </Stack>
        <StarInput value={field.value} onChange={field.onChange} />
        <Text variant="strong" align="center" color={fieldState.error ? 'error' : 'secondaryText'}>
          {fieldState.error?.message ?? LABELS_BY_STARS[field.value]}
        </Text>
      </Card>
      <Card>
        <TextField
          multiline
          control={form.control}
          name="text"
          label="เล่าให้คนอื่นฟัง (ไม่บังคับ)"
          placeholder="ชอบอะไร หรืออยากให้ร้านปรับอะไร"
          hint={`ไม่เกิน ${MAX_TEXT_LENGTH} ตัวอักษร\nรีวิวและชื่อของคุณจะแสดงในหน้าร้าน`}
        />
      </Card>
    </FormBody>
  );
}

export function WriteReviewScreen({ route }) {
  const query = useBookingQuery(route.params.bookingId);
  return (
    <QueryScreen query={query} title="เขียนรีวิว">
      {(booking) => <ReviewForm booking={booking} />}
    </QueryScreen>
  );
}
