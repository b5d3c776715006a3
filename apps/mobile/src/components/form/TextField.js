import { useController } from 'react-hook-form';
import { formatWithMask } from 'react-native-mask-input';

import { toNationalDigits } from '../../lib/phone';
import { Input, Text } from '../ui';
import { Field } from './Field';

/** `unit` follows the text. `formatText` rewrites it as it is typed. Other props go to `Input`. */
export function TextField({
  control,
  name,
  label,
  hint,
  unit,
  formatText = (text) => text,
  ...props
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        // iOS scrolls a multiline input above the keyboard only if it does not scroll itself.
        scrollEnabled={!props.multiline}
        hasError={Boolean(error)}
        trailing={unit && <Text color="secondaryText">{unit}</Text>}
        value={formatText(value)}
        onChangeText={(text) => onChange(formatText(text))}
        onBlur={onBlur}
        {...props}
      />
    </Field>
  );
}

const createMask = (pattern) =>
  [...pattern].map((character) => (character === '#' ? /\d/ : character));
const MOBILE_MASK = createMask('###-###-####');
const BANGKOK_LANDLINE_MASK = createMask('##-###-####');

function applyPhoneMask(text) {
  const digits = toNationalDigits(text);
  const mask = digits.startsWith('02') ? BANGKOK_LANDLINE_MASK : MOBILE_MASK;
  return formatWithMask({ text: digits, mask }).masked;
}

export function PhoneField(props) {
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      placeholder="เช่น 081-234-5678"
      formatText={applyPhoneMask}
      {...props}
    />
  );
}
