import { AppState, DeviceEventEmitter } from 'react-native';
import { phone } from '../fakePhone';

export function installFakeAppState() {
  Object.defineProperty(AppState, 'currentState', {
    get: () => (phone.isAppInForeground ? 'active' : 'background'),
  });
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(`appState.${type}`, listener);
}

export function setAppState(state: 'active' | 'background') {
  phone.isAppInForeground = state === 'active';
  DeviceEventEmitter.emit('appState.change', state);
}
