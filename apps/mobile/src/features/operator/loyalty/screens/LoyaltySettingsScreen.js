import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useLoyaltySettingsQuery, useSaveLoyaltySettingsMutation } from '../../../../api/loyalty';
import { FormBody, TextField, useSubmitAndGoBack, useZodForm } from '../../../../components/form';
import { Icon, Notice, QueryScreen, Row, Stack } from '../../../../components/ui';
import { formatNumber } from '../../../../lib/numbers';
import { MAX_AMOUNT_BAHT, createIntegerSchema } from '../../../../lib/validation';
import { LEVELS } from '../../../loyalty/levels';
import { formatEarningRule } from '../../../loyalty/points';
import { SettingsCard } from '../../workplace/components/SettingsCard';
import { useWorkplace } from '../../workplace/useWorkplace';

const bahtSchema = createIntegerSchema(1, MAX_AMOUNT_BAHT);
const earningRuleSchema = z.object({
  earnPoints: createIntegerSchema(0, 1000),
  earnBaht: bahtSchema,
});
const schema = earningRuleSchema
  .extend({ goldThresholdBaht: bahtSchema, platinumThresholdBaht: bahtSchema })
  .refine((settings) => settings.platinumThresholdBaht > settings.goldThresholdBaht, {
    path: ['platinumThresholdBaht'],
    message: 'ยอดของแพลทินัมต้องมากกว่าโกลด์',
  });

const toFormValues = (settings) =>
  Object.fromEntries(Object.entries(settings).map(([name, value]) => [name, formatNumber(value)]));

function EarningRuleFields({ control }) {
  const { data: rule } = earningRuleSchema.safeParse(useWatch({ control }));
  return (
    <>
      <Row gap="md" align="flex-start">
        <Stack grow>
          <TextField
            control={control}
            name="earnPoints"
            label="ลูกค้าได้รับ"
            unit="แต้ม"
            inputMode="numeric"
          />
        </Stack>
        <Stack grow>
          <TextField
            control={control}
            name="earnBaht"
            label="ทุกยอดจ่าย"
            unit="บาท"
            inputMode="numeric"
          />
        </Stack>
      </Row>
      {rule && <Notice icon="eye-outline">{`ลูกค้าจะเห็นว่า “${formatEarningRule(rule)}”`}</Notice>}
    </>
  );
}

function LoyaltySettingsForm({ storeId, settings }) {
  const form = useZodForm(schema, toFormValues(settings));
  const mutation = useSaveLoyaltySettingsMutation(storeId);
  const saveSettings = useSubmitAndGoBack(mutation, 'บันทึกแต้มและระดับสมาชิกแล้ว');

  return (
    <FormBody form={form} mutation={mutation} onSubmit={saveSettings}>
      <SettingsCard
        icon="star-plus-outline"
        title="การสะสมแต้ม"
        description="ใส่ 0 แต้ม หากไม่ต้องการให้แต้ม"
      >
        <EarningRuleFields control={form.control} />
      </SettingsCard>
      <SettingsCard icon="crown-outline" title="ระดับสมาชิก" description="นับยอดใช้บริการรวมทุกสาขา">
        {['gold', 'platinum'].map((level) => (
          <TextField
            key={level}
            control={form.control}
            name={`${level}ThresholdBaht`}
            label={`เป็น${LEVELS[level].label}เมื่อใช้บริการครบ`}
            leading={<Icon name={LEVELS[level].icon} />}
            unit="บาท"
            inputMode="numeric"
          />
        ))}
        <Notice tone="warning">
          ลูกค้าที่ยอดถึงเกณฑ์จะเลื่อนระดับทันที และระดับจะไม่ลดลง แม้ปรับเกณฑ์ขึ้นภายหลัง
        </Notice>
      </SettingsCard>
    </FormBody>
  );
}

export function LoyaltySettingsScreen() {
  const { storeId } = useWorkplace();
  return (
    <QueryScreen query={useLoyaltySettingsQuery(storeId)} title="แต้มและระดับสมาชิก">
      {(settings) => <LoyaltySettingsForm storeId={storeId} settings={settings} />}
    </QueryScreen>
  );
}
