import { BackendError } from '../../api/backendError';
import type { ImportCalls, ImportUpload } from '../../api/importCalls';
import type { Clock } from '../../domain/clock';
import type { ImportOptions, ImportResult, ImportRun } from '../../domain/imports';

export const POLL_INTERVAL_MS = 500;

interface ImportClient {
  backend: Pick<ImportCalls, 'importFile' | 'getImportRun'>;
  clock: Clock;
}

/**
 * Sends the import request, and calls `onRunProgress` with the server's progress until it ends. The
 * server continues a run whose connection breaks, so the result may come from polling instead.
 */
export async function runImport(
  { backend, clock }: ImportClient,
  upload: ImportUpload,
  options: ImportOptions & { runId: string },
  onRunProgress: (run: ImportRun) => void,
): Promise<ImportResult> {
  const request: { isUploaded?: boolean; result?: ImportResult; error?: unknown } = {};
  const onUploadProgress = (sentFraction: number): void => {
    request.isUploaded = sentFraction === 1;
    upload.onUploadProgress(sentFraction);
  };
  const requestSettled = backend.importFile({ ...upload, onUploadProgress }, options).then(
    (result) => (request.result = result),
    (error: unknown) => (request.error = error),
  );

  for (;;) {
    const intervalElapsed = new Promise<void>((resolve) => clock.after(POLL_INTERVAL_MS, resolve));
    await (request.error ? intervalElapsed : Promise.race([requestSettled, intervalElapsed]));
    const { isUploaded, result, error } = request;
    if (result) return result;
    if (error && (!isConnectionError(error) || upload.signal.aborted)) throw error;

    const run = isUploaded ? await backend.getImportRun(options.runId).catch(() => null) : null;
    if (run?.result) return run.result;
    if (run?.status === 'running') onRunProgress(run);
    else if (error) throw error;
  }
}

function isConnectionError(error: unknown): boolean {
  return error instanceof BackendError && error.body === undefined;
}
