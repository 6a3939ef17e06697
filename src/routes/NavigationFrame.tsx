import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmHost } from '../components/ConfirmHost';
import { CoverHost } from '../components/CoverHost';
import { WindowBackground } from '../components/ScreenBackground';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { joinWithDots } from '../i18n/formats';
import { colors } from '../theme/tokens';

const createTheme = (background: string): Theme => ({
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background },
});

const OPAQUE_THEME = createTheme(colors.page);
const TRANSPARENT_THEME = createTheme(colors.clear);

/** A navigation container with the window's background and the hosts of sheets and confirmations. */
export function NavigationFrame<Params extends object>({
  children,
  ...containerProps
}: ComponentProps<typeof NavigationContainer<Params>>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  return (
    <NavigationContainer
      theme={isWide ? TRANSPARENT_THEME : OPAQUE_THEME}
      documentTitle={{ formatter: (options) => joinWithDots(options?.title, t('appName')) }}
      onReady={SplashScreen.hide}
      {...containerProps}
    >
      <WindowBackground>
        <CoverHost>
          <ConfirmHost>{children}</ConfirmHost>
        </CoverHost>
      </WindowBackground>
    </NavigationContainer>
  );
}
