import { StyleSheet } from 'react-native';

import { Icon, Spinner, Text, Touchable } from '../../../components/ui';
import { colors, fontFamilies, radii, sizes, spacing } from '../../../theme';

const LABEL = 'ล็อกอินด้วย LINE';

/** LINE's guidelines fix the colours and the label. */
export function LineButton({ isLoading, onPress }) {
  return (
    <Touchable
      aria-label={LABEL}
      aria-busy={isLoading}
      disabled={isLoading}
      rippleColor={colors.linePressed}
      style={styles.button}
      onPress={onPress}
    >
      {isLoading ? (
        <Spinner aria-hidden color="onPrimary" />
      ) : (
        <Icon name="chat" color="onPrimary" />
      )}
      <Text
        variant="section"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {LABEL}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  label: { fontFamily: fontFamilies.bold },
});
