import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/**
 * In a browser, records the focused element when `isObscured` becomes true. When it becomes false or
 * the caller unmounts, refocuses that element unless a visible one has the focus.
 */
export function useFocusRestoration(isObscured: boolean): void {
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || !isObscured) return;
    const element = document.activeElement as HTMLElement | null;
    return () => {
      // The element is hidden or inert until the current commit ends.
      requestAnimationFrame(() => {
        const { activeElement, body } = document;
        const isFocusLost = activeElement === body || activeElement?.closest('[aria-hidden=true]');
        if (isFocusLost) element?.focus({ preventScroll: true });
      });
    };
  }, [isObscured]);
}
