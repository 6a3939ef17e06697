import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/**
 * In a browser, records the focused element when `isObscured` becomes true. When it becomes false or
 * the caller unmounts, refocuses that element unless another one has the focus.
 */
export function useFocusRestoration(isObscured: boolean): void {
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || !isObscured) return;
    const element = document.activeElement as HTMLElement | null;
    return () => {
      // The element is hidden or inert until the current commit ends.
      requestAnimationFrame(() => {
        if (document.activeElement === document.body) element?.focus({ preventScroll: true });
      });
    };
  }, [isObscured]);
}
