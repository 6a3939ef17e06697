// Paper's Babel plugin resolves DefaultTheme to one module, but its alias MD3LightTheme to the whole package.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './tokens';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts[400], letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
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
