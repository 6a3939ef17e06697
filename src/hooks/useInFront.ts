import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the app is on the screen. A system prompt over it does not count as leaving. */
export function useInFront(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
