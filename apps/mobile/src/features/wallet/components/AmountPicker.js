import { useState } from 'react';

import { Field } from '../../../components/form';
import { Chip, Grid, Input, Text } from '../../../components/ui';
import { formatBaht } from '../../../lib/money';
import { MAX_TOPUP_BAHT, MIN_TOPUP_BAHT, topupAmountSchema } from '../topupRules';

const CHIP_WIDTH_PER_CHARACTER = 12;

function CustomAmountField({ amountText, onChange }) {
  // "1" and "15" are prefixes of "1500", so text this short is not yet an error.
  const isIncomplete = amountText.length < `${MIN_TOPUP_BAHT}`.length;
  const [isTouched, setIsTouched] = useState(false);
  const error =
    isIncomplete && !isTouched
      ? undefined
      : topupAmountSchema.safeParse(amountText).error?.issues[0];
  return (
    <Field
      label="จำนวนเงิน"
      hint={`เติมได้ครั้งละ ${formatBaht(MIN_TOPUP_BAHT)} ถึง ${formatBaht(MAX_TOPUP_BAHT)}`}
      error={error}
    >
      <Input
        aria-label="จำนวนเงิน"
        autoFocus={amountText === ''}
        inputMode="numeric"
        hasError={Boolean(error)}
        trailing={<Text color="secondaryText">บาท</Text>}
        value={amountText}
        onChangeText={onChange}
        onBlur={() => setIsTouched(true)}
      />
    </Field>
  );
}

export function AmountPicker({ presets, amountText, onChange }) {
  const matchingPreset = presets.find(({ amountBaht }) => `${amountBaht}` === amountText);
  const [isCustomSelected, setIsCustomSelected] = useState(false);
  const isCustom = isCustomSelected || (amountText !== '' && !matchingPreset);
  const longestLabel = formatBaht(presets.at(-1).amountBaht);

  function selectPreset({ amountBaht }) {
    setIsCustomSelected(false);
    onChange(`${amountBaht}`);
  }

  function setCustomText(text) {
    setIsCustomSelected(true);
    onChange(text);
  }

  return (
    <>
      <Grid role="radiogroup" minColumnWidth={longestLabel.length * CHIP_WIDTH_PER_CHARACTER}>
        {presets.map((preset) => (
          <Chip
            key={preset.amountBaht}
            isTile
            label={formatBaht(preset.amountBaht)}
            detail={preset.bonusPct && `+${preset.bonusPct}%`}
            isSelected={!isCustom && preset === matchingPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip
          isTile
          label="อื่น ๆ"
          isSelected={isCustom}
          onPress={() => setCustomText(isCustom ? amountText : '')}
        />
      </Grid>
      {isCustom && <CustomAmountField amountText={amountText} onChange={setCustomText} />}
    </>
  );
}
