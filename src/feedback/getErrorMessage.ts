import { BackendError } from '../api/backendError';
import { Problem, problemMessage } from '../domain/problems';
import { i18n, say } from '../i18n';
import { isStorageFullError } from '../services/storageErrors';

/** Returns the user-facing message for any thrown `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof BackendError) {
    return (
      error.body?.message ??
      i18n.t(error.failure === 'timed_out' ? 'errors.slow' : 'errors.unreachable')
    );
  }
  if (error instanceof Problem) return problemMessage(error, say);
  console.warn(error);
  return i18n.t(isStorageFullError(error) ? 'errors.storageFull' : 'errors.unexpected');
}
