// A phone has a real camera and a real position, so it needs no stand-ins.
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createPhonePlatform } from '../src/infrastructure/phone/phonePlatform';

const platform = createPhonePlatform();

registerRootComponent(() => <App platform={platform} />);
