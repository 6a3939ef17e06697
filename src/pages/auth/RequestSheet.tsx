import type { ComponentProps, ReactNode } from 'react';
import { MainButton } from '../../components/buttons';
import { Sheet } from '../../components/Sheet';
import { RequestErrorBanner } from './RequestErrorBanner';
import type { RequestState } from './useRequestForm';

interface RequestSheetProps {
  title: string;
  request: RequestState;
  /** The props of the submit button. */
  action: Omit<ComponentProps<typeof MainButton>, 'busy' | 'onPress'>;
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet. It stays open while `request` is in flight, because it displays the error. */
export function RequestSheet({
  title,
  request,
  action,
  onClose,
  children,
}: RequestSheetProps): ReactNode {
  function closeIfIdle(): void {
    if (!request.busy) onClose();
  }
  return (
    <Sheet title={title} onClose={closeIfIdle}>
      {children}
      <RequestErrorBanner request={request} />
      <MainButton {...action} busy={request.busy} onPress={request.submit} />
    </Sheet>
  );
}
