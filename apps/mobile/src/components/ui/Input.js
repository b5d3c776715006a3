import { createContext, createElement, use, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { colors, radii, sizes, spacing, typography } from '../../theme';

/** A sheet provides its own input component, which keeps the sheet above the keyboard. */
export const InputComponentContext = createContext(TextInput);

/** An outlined text box. In a form, use `TextField`, which adds the label and the error. */
export function Input({ leading, trailing, hasError, isPill, onBlur, style, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  const input = createElement(use(InputComponentContext), {
    placeholderTextColor: colors.secondaryText,
    style: [styles.input, props.multiline && styles.multiline, style],
    onFocus: () => setIsFocused(true),
    onBlur: () => {
      setIsFocused(false);
      onBlur?.();
    },
    ...props,
  });
  return (
    <Row
      style={[
        styles.box,
        isPill && styles.pill,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {leading}
      {input}
      {trailing}
    </Row>
  );
}

export function SearchInput({ placeholder, value, onChangeText, ...props }) {
  const clearButton = (
    <Row style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        label="ล้างคำค้นหา"
        color="secondaryText"
        onPress={() => onChangeText('')}
      />
    </Row>
  );
  return (
    <Input
      isPill
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      returnKeyType="search"
      autoCorrect={false}
      maxLength={100}
      leading={<Icon name="magnify" color="secondaryText" />}
      trailing={value !== '' && clearButton}
      value={value}
      onChangeText={onChangeText}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  pill: { borderColor: colors.outlineStrong, borderRadius: sizes.control / 2 },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  // No lineHeight: iOS misplaces it in a single-line input, and the box is tall enough for Thai.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 2 * sizes.control,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  clearButton: { marginRight: -spacing.lg },
});
