import { BackendError } from '../api/backendError';
import { Problem, problemMessage } from '../domain/problems';
import { i18n, say } from '../i18n';

/** One sentence for the user about anything that was thrown. */
export function errorText(error: unknown): string {
  if (error instanceof BackendError) {
    return (
      error.body?.message ??
      i18n.t(error.failure === 'timed_out' ? 'errors.slow' : 'errors.unreachable')
    );
  }
  if (error instanceof Problem) return problemMessage(error, say);
  console.warn(error);
  return i18n.t(
    /disk is full|SQLITE_FULL|ENOSPC|quota|enough space|out of space/i.test(String(error))
      ? 'errors.storageFull'
      : 'errors.unexpected',
  );
}
