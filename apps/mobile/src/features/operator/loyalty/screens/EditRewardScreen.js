import { useFormState, useWatch } from 'react-hook-form';

import { useRewardsQuery, useSaveRewardMutation } from '../../../../api/loyalty';
import {
  FormBody,
  SelectField,
  SwitchField,
  TextField,
  useSubmitAndGoBack,
  useZodForm,
} from '../../../../components/form';
import { ListCard, QueryScreen } from '../../../../components/ui';
import { REWARD_KINDS } from '../../../loyalty/rewards';
import { SettingsCard } from '../../workplace/components/SettingsCard';
import { useWorkplace } from '../../workplace/useWorkplace';
import { rewardSchema, toFormValues } from '../rewardForm';

const KIND_OPTIONS = Object.entries(REWARD_KINDS).map(([value, kind]) => ({ value, ...kind }));

function RewardFields({ control }) {
  const { icon, unit, exampleTitle } = REWARD_KINDS[useWatch({ control, name: 'kind' })];
  return (
    <>
      <SettingsCard icon={icon} title="สิ่งที่ลูกค้าได้รับ" description="เป็นคูปองที่ใช้ได้ภายใน 90 วัน">
        <SelectField control={control} name="kind" label="ประเภท" options={KIND_OPTIONS} />
        {unit && (
          <TextField
            control={control}
            name="value"
            label="มูลค่าส่วนลด"
            unit={unit}
            inputMode="numeric"
          />
        )}
        <TextField
          control={control}
          name="title"
          label="ชื่อของรางวัล"
          placeholder={`เช่น ${exampleTitle}`}
        />
      </SettingsCard>
      <SettingsCard icon="star-outline" title="เงื่อนไขการแลก" description="ไม่มีผลกับคูปองที่แลกไปแล้ว">
        <TextField
          control={control}
          name="costPoints"
          label="แต้มที่ใช้แลก"
          placeholder="เช่น 100"
          unit="แต้ม"
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="stock"
          label="จำนวนที่เหลือให้แลก"
          placeholder="เว้นว่างหากไม่จำกัด"
          unit="สิทธิ์"
          inputMode="numeric"
        />
      </SettingsCard>
      <ListCard>
        <SwitchField
          control={control}
          name="active"
          label="เปิดให้แลก"
          hint="หากปิด ลูกค้าจะไม่เห็นของรางวัลนี้"
        />
      </ListCard>
    </>
  );
}

function RewardForm({ storeId, reward }) {
  const form = useZodForm(rewardSchema, toFormValues(reward));
  const { dirtyFields } = useFormState({ control: form.control });
  const mutation = useSaveRewardMutation(storeId, reward?.id);
  const saveReward = useSubmitAndGoBack(mutation, 'บันทึกของรางวัลแล้ว');

  function handleSubmit({ stock, ...fields }) {
    // An unedited `stock` would undo the redemptions made since the form was opened.
    saveReward(dirtyFields.stock ? { ...fields, stock } : fields);
  }

  return (
    <FormBody form={form} mutation={mutation} onSubmit={handleSubmit}>
      <RewardFields control={form.control} />
    </FormBody>
  );
}

export function EditRewardScreen({ route }) {
  const { storeId } = useWorkplace();
  const rewardId = route.params?.rewardId;
  return (
    <QueryScreen query={useRewardsQuery(storeId)} title={rewardId ? 'แก้ไขของรางวัล' : 'เพิ่มของรางวัล'}>
      {(rewards) => (
        <RewardForm storeId={storeId} reward={rewards.find(({ id }) => id === rewardId)} />
      )}
    </QueryScreen>
  );
}
