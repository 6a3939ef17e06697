import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../i18n';
import { paperTheme } from '../theme/paperTheme';
import { FONT_FILES } from '../theme/typography';

/** Fonts, theme, language and safe areas: what any screen needs to be drawn. */
export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const [loaded, failed] = useFonts(FONT_FILES);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={paperTheme}>{(loaded || failed) && children}</PaperProvider>
      </I18nextProvider>
      <StatusBar style="dark" />
    </SafeAreaProvider>
  );
}
