import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { UiProviders } from './src/components/UiProviders';
import { ToastHost } from './src/components/ToastHost';
import { PlatformContext } from './src/hooks/contexts';
import { createAppStore } from './src/redux/createAppStore';
import { RootRoutes } from './src/routes/RootRoutes';
import type { AppPlatform } from './src/services/platform';

export function App({ platform }: { platform: AppPlatform }): ReactNode {
  const [appStore] = useState(() => createAppStore(platform));
  return (
    <GestureHandlerRootView>
      <PlatformContext value={platform}>
        <Provider store={appStore}>
          <UiProviders secureStorage={platform.secureStorage}>
            <RootRoutes />
            <ToastHost />
          </UiProviders>
        </Provider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}
