import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { BrowserGate } from '../src/infrastructure/browser/BrowserGate';
import { createBrowserPlatform } from '../src/infrastructure/browser/browserPlatform';
import { pictures } from '../src/infrastructure/browser/pictures';
import type { AppPlatform } from '../src/services/platform';
import { DrawnViewfinder } from './browser/DrawnViewfinder';
import { PositionControl } from './browser/PositionControl';
import { createSimulatedLocator } from './browser/simulatedLocator';
import './browser/standIns.css';

const platform: AppPlatform = createBrowserPlatform({
  defaultServerUrl: `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
  locator: createSimulatedLocator(() => platform),
  pictures: { ...pictures, requestPermission: async () => 'granted', Viewfinder: DrawnViewfinder },
});

registerRootComponent(() => (
  <BrowserGate>
    <App platform={platform} />
    <PositionControl device={platform} />
  </BrowserGate>
));
