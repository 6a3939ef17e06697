import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { BackendError } from '../../api/backendError';
import type { ProblemCode } from '../../domain/problems';
import { useAction } from '../../hooks/useAction';
import { i18n } from '../../i18n';

export interface RequestState {
  submit(): void;
  busy: boolean;
  /** Error of the last request; null if it succeeded or was assigned to a field. */
  requestError: { message: string; isRetryable: boolean } | null;
}

export type RequestForm<Values extends FieldValues, Output = Values> = RequestState &
  UseFormReturn<Values, unknown, Output>;

interface RequestFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  send(values: Output): Promise<unknown>;
  /** Maps a server error code to the field that shows its message. */
  fieldByErrorCode?: Partial<Record<ProblemCode, NoInfer<FieldPath<Values>>>>;
  /** Returns the message for an unreachable server, or undefined for the default message. */
  getUnreachableMessage?: (values: NoInfer<Values>) => string | undefined;
}

/** A form that submits its validated values with `send`, and keeps them if the request fails. */
export function useRequestForm<Values extends FieldValues, Output = Values>({
  schema,
  defaultValues,
  send,
  fieldByErrorCode,
  getUnreachableMessage,
}: RequestFormOptions<Values, Output>): RequestForm<Values, Output> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [requestError, setRequestError] = useState<RequestState['requestError']>(null);

  // Errors are stored as translated text, so a language change removes them.
  const { clearErrors } = form;
  useEffect(() => {
    function clearMessages(): void {
      clearErrors();
      setRequestError(null);
    }
    i18n.on('languageChanged', clearMessages);
    return () => void i18n.off('languageChanged', clearMessages);
  }, [clearErrors]);

  const { run, busy } = useAction(
    () => {
      setRequestError(null);
      return form.handleSubmit((values) => send(values))();
    },
    (message, error) => {
      const backendError = error instanceof BackendError ? error : undefined;
      const errorCode = backendError?.body?.code as ProblemCode | undefined;
      const fieldName = errorCode && fieldByErrorCode?.[errorCode];
      if (fieldName) return form.setError(fieldName, { message }, { shouldFocus: true });
      const isUnreachable = backendError?.failure === 'unreachable';
      const customMessage = isUnreachable ? getUnreachableMessage?.(form.getValues()) : undefined;
      setRequestError({
        message: customMessage ?? message,
        isRetryable: !backendError?.isFinal,
      });
    },
  );
  // `form` keeps its identity when `formState` changes, so a memoized spread alone would go stale.
  const { formState } = form;
  return { ...form, formState, submit: () => void run(), busy, requestError };
}
