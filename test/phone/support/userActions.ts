import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SECOND } from '../../../src/domain/clock';
import { advanceClock } from './renderApp';

/** Presses an element and advances the clock by 1 s, which exceeds the app's repeated-tap guards. */
export async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceClock(SECOND);
}

export const pressButton = (name: string | RegExp) => pressElement('button', name);

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceClock(0);
}

/** Emits the event that Android's back button and back gesture send to `BackHandler`. */
export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceClock(SECOND);
}
