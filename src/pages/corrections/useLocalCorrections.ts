import { useBook } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import {
  readLocalCorrections,
  type LocalCorrections,
} from '../../services/corrections/localCorrections';

/** Returns the corrections that the user made on this device. Undefined while loading. */
export function useLocalCorrections(): LocalCorrections | undefined {
  return useLocal(readLocalCorrections, useBook().userId);
}
