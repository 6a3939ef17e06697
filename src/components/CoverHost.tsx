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
import { Portal } from 'react-native-paper';
import { InertView } from './InertView';

/** The ids of the registered covers, topmost last, and their setter. */
const CoverStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => undefined,
]);

/** The portal host of every <Cover>. `children` are inert while a cover is registered. */
export function CoverHost({ children }: { children: ReactNode }): ReactNode {
  const coverStack = useState<string[]>([]);
  const [coverIds] = coverStack;
  return (
    <CoverStackContext value={coverStack}>
      <Portal.Host>
        <InertView isInert={coverIds.length > 0}>{children}</InertView>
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
