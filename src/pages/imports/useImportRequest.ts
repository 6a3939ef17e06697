import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackendError } from '../../api/backendError';
import type { ImportRun } from '../../domain/imports';
import { getErrorMessage } from '../../feedback/getErrorMessage';
import { usePlatform } from '../../hooks/contexts';

export interface ImportProgress {
  sentFraction: number;
  /** Undefined until the server reports on the run. */
  run?: ImportRun;
}

interface ImportFailure {
  message: string;
  /** Whether the server refused the request, so that repeating it unchanged is pointless. */
  isRefused: boolean;
}

interface RequestControls {
  signal: AbortSignal;
  onUploadProgress(sentFraction: number): void;
  onRunProgress(run: ImportRun): void;
}

interface RequestStatus {
  progress?: ImportProgress;
  failure?: ImportFailure;
}

export interface ImportRequest extends RequestStatus {
  /** Never rejects, and does nothing while an earlier request is active. */
  start(sendRequest: (controls: RequestControls) => Promise<void>): Promise<void>;
  /** Aborts the active request, if any, and clears `progress` and `failure`. */
  cancel(): void;
}

/** Tracks one cancellable upload at a time. Unmounting aborts it. */
export function useImportRequest(): ImportRequest {
  const { t } = useTranslation('imports');
  const { haptic } = usePlatform();
  const [status, setStatus] = useState<RequestStatus>({});
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  function describeFailure(error: unknown): ImportFailure {
    const backendError = error instanceof BackendError ? error : undefined;
    const isProxyLimit = backendError?.failure === 'too_large' && !backendError.body;
    if (isProxyLimit) return { message: t('failure.proxyLimit'), isRefused: true };
    return { message: getErrorMessage(error), isRefused: backendError?.isFinal ?? false };
  }

  function finishRequest(finalStatus: RequestStatus): void {
    // Also closes a request that is still open after polling has returned its result.
    activeController.current?.abort();
    activeController.current = null;
    setStatus(finalStatus);
  }

  async function startRequest(
    sendRequest: (controls: RequestControls) => Promise<void>,
  ): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const reportProgress = (progress: ImportProgress): void => {
      if (!signal.aborted) setStatus({ progress });
    };
    try {
      await sendRequest({
        signal,
        onUploadProgress: (sentFraction) => reportProgress({ sentFraction }),
        onRunProgress: (run) => reportProgress({ sentFraction: 1, run }),
      });
      if (!signal.aborted) finishRequest({});
    } catch (error) {
      if (signal.aborted) return;
      haptic('warning');
      finishRequest({ failure: describeFailure(error) });
    }
  }

  return { ...status, start: startRequest, cancel: () => finishRequest({}) };
}
