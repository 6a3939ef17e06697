import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { SecureStorage } from '../services/platform';
import { paperTheme } from '../theme/paperTheme';
import { FONT_FILES } from '../theme/typography';
import { LanguageProvider } from './LanguageProvider';

/** Fonts, theme, language and safe areas: what any screen needs to be drawn. */
export function UiProviders({
  secureStorage,
  children,
}: {
  secureStorage: SecureStorage;
  children: ReactNode;
}): ReactNode {
  const [loaded, failed] = useFonts(FONT_FILES);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LanguageProvider secureStorage={secureStorage}>
        <PaperProvider theme={paperTheme}>{(loaded || failed) && children}</PaperProvider>
      </LanguageProvider>
      <StatusBar style="dark" />
    </SafeAreaProvider>
  );
}
