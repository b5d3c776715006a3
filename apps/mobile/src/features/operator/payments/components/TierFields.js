import { useFieldArray } from 'react-hook-form';

import { TextField } from '../../../../components/form';
import { Button, Divider, Pill, Row, Stack, TextLink } from '../../../../components/ui';

const MAX_TIER_COUNT = 10;

function TierRow({ control, index, onRemove }) {
  const tierName = `ขั้นที่ ${index + 1}`;
  const renderField = (name, label, unit) => (
    <Stack grow>
      <TextField
        control={control}
        name={`tiers.${index}.${name}`}
        label={label}
        aria-label={`${label} ${tierName}`}
        unit={unit}
        inputMode="numeric"
      />
    </Stack>
  );
  return (
    <Stack gap="md">
      <Divider />
      <Row justify="space-between">
        <Pill label={tierName} />
        <TextLink
          icon="trash-can-outline"
          label="ลบ"
          aria-label={`ลบ${tierName}`}
          color="error"
          onPress={onRemove}
        />
      </Row>
      <Row gap="md" align="flex-start">
        {renderField('minBaht', 'เติมตั้งแต่', 'บาท')}
        {renderField('bonusPct', 'รับโบนัส', '%')}
      </Row>
    </Stack>
  );
}

export function TierFields({ control }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'tiers' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <TierRow key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_TIER_COUNT && (
        <Button
          variant="outline"
          icon="plus"
          label="เพิ่มขั้นโบนัส"
          onPress={() => append({ minBaht: '', bonusPct: '' })}
        />
      )}
    </>
  );
}
