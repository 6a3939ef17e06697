import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { createPhonePlatform } from './src/infrastructure/phone/phonePlatform';

// The splash screen stays while the fonts, the session and the database load. The first screen hides it.
void SplashScreen.preventAutoHideAsync();

const platform = createPhonePlatform();

registerRootComponent(() => <App platform={platform} />);
