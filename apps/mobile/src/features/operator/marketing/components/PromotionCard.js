import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDeletePromotionMutation } from '../../../../api/promotions';
import {
  Card,
  ConfirmDialog,
  Divider,
  Pill,
  Row,
  Stack,
  Text,
  TextLink,
} from '../../../../components/ui';
import { formatDateRange } from '../../../../lib/dates';
import { showToast } from '../../../../state/toast';
import { getPromotionStatus, toDateRange } from '../promotionDates';

const STATUS_PILLS = {
  running: { label: 'กำลังแสดง', tone: 'success' },
  scheduled: { label: 'รอวันเริ่ม', tone: 'warning' },
  ended: { label: 'สิ้นสุดแล้ว', tone: 'neutral' },
};

function DeleteDialog({ promotion, onClose }) {
  const mutation = useDeletePromotionMutation(promotion);

  function handleSuccess() {
    showToast('ลบโปรโมชันแล้ว');
    onClose();
  }

  return (
    <ConfirmDialog
      isDestructive
      title="ลบโปรโมชันนี้?"
      message={`“${promotion.title}” จะไม่แสดงในหน้าร้านอีก`}
      confirmLabel="ลบโปรโมชัน"
      mutation={mutation}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

export function PromotionCard({ promotion }) {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Card gap="md">
      <Row wrap justify="space-between">
        <Pill {...STATUS_PILLS[getPromotionStatus(promotion)]} />
        <Text variant="caption">{formatDateRange(toDateRange(promotion))}</Text>
      </Row>
      <Stack>
        <Text variant="section">{promotion.title}</Text>
        {promotion.body !== '' && (
          <Text variant="caption" numberOfLines={3}>
            {promotion.body}
          </Text>
        )}
      </Stack>
      <Divider />
      <Row gap="xl" justify="flex-end">
        <TextLink
          icon="trash-can-outline"
          color="error"
          label="ลบ"
          aria-label={`ลบ ${promotion.title}`}
          onPress={() => setIsDeleting(true)}
        />
        <TextLink
          icon="pencil-outline"
          label="แก้ไข"
          aria-label={`แก้ไข ${promotion.title}`}
          onPress={() => navigation.navigate('EditPromotion', { promotionId: promotion.id })}
        />
      </Row>
      {isDeleting && <DeleteDialog promotion={promotion} onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}
