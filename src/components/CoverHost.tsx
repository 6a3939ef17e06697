import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { InertView } from './InertView';

/** The ids of the registered covers, topmost last, and their setter. */
const CoverStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => undefined,
]);

/** The portal host of every <Cover>. On a phone, `children` are inert while a cover is registered. */
export function CoverHost({ children }: { children: ReactNode }): ReactNode {
  const coverStack = useState<string[]>([]);
  const [coverIds] = coverStack;
  // In a browser, Modal's focus trap and `aria-modal` have the same effect.
  const isInert = Platform.OS !== 'web' && coverIds.length > 0;
  return (
    <CoverStackContext value={coverStack}>
      <Portal.Host>
        <InertView isInert={isInert}>{children}</InertView>
      </Portal.Host>
    </CoverStackContext>
  );
}

/** Registers the calling cover while it is mounted. `isObscured` is true under a later cover. */
export function useCoverRegistration(): { isObscured: boolean } {
  const coverId = useId();
  const [coverIds, setCoverIds] = useContext(CoverStackContext);
  useEffect(() => {
    setCoverIds((ids) => [...ids, coverId]);
    return () => setCoverIds((ids) => ids.filter((id) => id !== coverId));
  }, [coverId, setCoverIds]);
  return { isObscured: coverIds.slice(0, -1).includes(coverId) };
}
