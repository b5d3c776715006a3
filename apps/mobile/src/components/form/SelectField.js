import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Icon, OptionSheet, Text, Touchable } from '../ui';
import { Field } from './Field';

/** Looks like an input, and opens a picker. `label` is read by screen readers. */
export function SelectBox({
  label,
  value,
  placeholder = 'เลือก',
  icon = 'chevron-down',
  hasError,
  onPress,
}) {
  return (
    <Touchable
      aria-label={`${label} ${value ?? placeholder}`}
      style={[styles.box, hasError && styles.invalid]}
      onPress={onPress}
    >
      <Text grow color={value ? 'text' : 'secondaryText'}>
        {value ?? placeholder}
      </Text>
      <Icon name={icon} color="secondaryText" />
    </Touchable>
  );
}

/** `options` is as for `OptionSheet`. */
export function SelectField({ control, name, label, hint, placeholder, options }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <SelectBox
        label={label}
        value={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
});
