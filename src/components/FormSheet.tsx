import type { ReactNode } from 'react';
import { useConfirmDiscard } from '../hooks/useLeaveGuard';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A <Sheet> that requires confirmation to close while `isDirty`. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps): ReactNode {
  const confirmDiscard = useConfirmDiscard();
  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return <Sheet {...sheetProps} onClose={requestClose} />;
}
