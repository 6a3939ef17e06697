import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '../theme/tokens';

function subscribeToResize(onResize: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onResize);
  return () => subscription.remove();
}

const isWideLayout = (): boolean => Dimensions.get('window').width >= sizes.wideLayout;

/** Whether the window is at least `sizes.wideLayout` wide. Re-renders only when that changes. */
export function useIsWideLayout(): boolean {
  return useSyncExternalStore(subscribeToResize, isWideLayout);
}
