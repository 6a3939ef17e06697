import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepAppShell } from './src/infrastructure/browser/appShell';
import { BrowserGate } from './src/infrastructure/browser/BrowserGate';
import { createBrowserPlatform } from './src/infrastructure/browser/browserPlatform';

const platform = createBrowserPlatform();

keepAppShell().catch((error) => console.warn('This page will need a network to open', error));

registerRootComponent(() => (
  <BrowserGate>
    <App platform={platform} />
  </BrowserGate>
));
