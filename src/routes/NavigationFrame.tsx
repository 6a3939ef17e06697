import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { ConfirmHost } from '../components/ConfirmHost';
import { colors } from '../theme/tokens';

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
};

/** A navigator with the layer on which its sheets and questions are drawn. */
export function NavigationFrame<Params extends object>({
  children,
  ...container
}: ComponentProps<typeof NavigationContainer<Params>>): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => t('appName') }}
      {...container}
    >
      <Portal.Host>
        <ConfirmHost>{children}</ConfirmHost>
      </Portal.Host>
    </NavigationContainer>
  );
}
