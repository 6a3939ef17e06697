import type { ComponentProps, ReactNode } from 'react';
import { MainButton } from '../../components/buttons';
import { FormSheet } from '../../components/FormSheet';
import { RequestErrorBanner } from './RequestErrorBanner';
import type { RequestState } from './useRequestForm';

interface RequestSheetProps {
  title: string;
  request: RequestState;
  /** The props of the submit button. */
  action: Omit<ComponentProps<typeof MainButton>, 'busy' | 'onPress'>;
  /** If true, closing requires confirmation. */
  isDirty?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet. It stays open while `request` is in flight, because it displays the error. */
export function RequestSheet({
  title,
  request,
  action,
  isDirty = false,
  onClose,
  children,
}: RequestSheetProps): ReactNode {
  function closeIfIdle(): void {
    if (!request.busy) onClose();
  }
  return (
    <FormSheet title={title} isDirty={isDirty && !request.busy} onClose={closeIfIdle}>
      {children}
      <RequestErrorBanner request={request} />
      <MainButton {...action} busy={request.busy} onPress={request.submit} />
    </FormSheet>
  );
}
