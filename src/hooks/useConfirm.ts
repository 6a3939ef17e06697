import type { Icon } from 'iconsax-react-nativejs';
import { createContext } from 'react';
import { useProvided } from './contexts';

export interface Question {
  title: string;
  body?: string;
  /** What the main button says. */
  confirm: string;
  /** What the other button says; Cancel by default. */
  decline?: string;
  icon?: Icon;
  destructive?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Asks a yes-or-no question in a sheet. Closing the sheet is a no. */
export const useConfirm = (): Confirm => useProvided(ConfirmContext);
