import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Equals `isEnabled && useIsFocused()`, but causes no re-render while `isEnabled` is false. */
export function useIsFocusedWhile(isEnabled: boolean): boolean {
  const navigation = useNavigation();
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeBlurListener = navigation.addListener('blur', onChange);
      return () => {
        removeFocusListener();
        removeBlurListener();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => isEnabled && navigation.isFocused());
}
