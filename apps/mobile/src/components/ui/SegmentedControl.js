import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../../theme';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="strong" align="center" color={isSelected ? 'heading' : 'secondaryText'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.xl, backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: spacing.xs,
    borderColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.surface },
});
