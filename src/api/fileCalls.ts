import { MINUTE, type Clock } from '../domain/clock';
import { errorBodySchema, SERVER_HEADER } from '../domain/problems';
import type { Connection } from './backend';
import { BackendError, failureOf } from './backendError';

/** The longest wait for the response headers or for the next chunk. The total time has no limit. */
const IDLE_TIMEOUT_MS = 2 * MINUTE;

/** A `FormData` value. React Native's networking layer reads `uri` in native code. */
export type UploadFile = File | { uri: string; name: string; type: string };

export interface FileContent {
  mimeType: string;
  stream: ReadableStream<Uint8Array>;
}

export interface FileCalls {
  /** `path` may include a query string. If the transfer breaks, the stream fails with a `BackendError`. */
  downloadFile(path: string): Promise<FileContent>;
}

/** Uses `fetch`, because axios buffers the whole response on a phone. */
export function createFileCalls(
  { serverUrl, token }: Connection,
  clock: Clock,
  getLocale: () => string,
): FileCalls {
  return {
    async downloadFile(path) {
      const abortController = new AbortController();
      const { signal } = abortController;

      async function awaitNetwork<T>(pending: Promise<T>): Promise<T> {
        const cancelTimeout = clock.after(IDLE_TIMEOUT_MS, () => abortController.abort());
        try {
          return await pending;
        } catch {
          throw new BackendError(signal.aborted ? 'timed_out' : 'unreachable');
        } finally {
          cancelTimeout();
        }
      }

      const headers = { Authorization: `Bearer ${token}`, 'Accept-Language': getLocale() };
      const response = await awaitNetwork(fetch(`${serverUrl}${path}`, { headers, signal }));
      if (!response.headers.has(SERVER_HEADER)) throw new BackendError(failureOf(response.status));
      if (!response.ok || !response.body) {
        const errorBody = errorBodySchema.safeParse(await awaitNetwork(response.json())).data;
        throw new BackendError(failureOf(response.status, errorBody), errorBody);
      }

      const reader = response.body.getReader();
      return {
        mimeType: response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
        stream: new ReadableStream({
          async pull(controller) {
            const chunk = await awaitNetwork(reader.read());
            if (chunk.done) controller.close();
            else controller.enqueue(chunk.value);
          },
          cancel: () => abortController.abort(),
        }),
      };
    },
  };
}
