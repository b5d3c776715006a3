import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme, configureFonts } from 'react-native-paper';

import { colors } from './tokens';
import { fontFamilies } from './typography';

const createFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { ...createFont(fontFamilies.regular), letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryContainer,
    secondary: colors.action,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceMuted,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    inverseSurface: colors.text,
    inversePrimary: colors.action,
    outline: colors.outlineStrong,
    outlineVariant: colors.outline,
    error: colors.error,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.outline,
    notification: colors.error,
  },
  fonts: {
    regular: createFont(fontFamilies.regular),
    medium: createFont(fontFamilies.semibold),
    bold: createFont(fontFamilies.bold),
    heavy: createFont(fontFamilies.bold),
  },
};
