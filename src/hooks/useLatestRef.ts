import { useLayoutEffect, useRef, type RefObject } from 'react';

/**
 * Returns a ref to the `value` of the latest render. Shared hooks use it instead of
 * `useEffectEvent`, which React 19.2 never updates inside a `memo` or `forwardRef` component.
 */
export function useLatestRef<T>(value: T): RefObject<T> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
