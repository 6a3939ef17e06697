// An inline type import would make Paper's Babel plugin bundle the whole package.
import type { MD3Theme } from 'react-native-paper';
import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors } from './tokens';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts[400], letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAction,
    primaryContainer: colors.accentWash,
    onPrimaryContainer: colors.accentText,
    secondary: colors.action,
    secondaryContainer: colors.action,
    onSecondaryContainer: colors.onAction,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.field,
    onSurface: colors.ink,
    onSurfaceVariant: colors.secondary,
    outline: colors.border,
    outlineVariant: colors.hairline,
    error: colors.error,
    backdrop: colors.scrim,
  },
};
