import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible background render, so that they do not delay their parent. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isParentMounted = useDeferredValue(true, false);
  return isParentMounted && children;
}
