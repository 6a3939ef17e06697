import type { ErrorBody } from '../domain/problems';

/** What a failed call means for the caller. */
export type Failure =
  /** The server itself said no; the same request would get the same answer. */
  | 'refused'
  /** The token has ended. */
  | 'signed_out'
  | 'too_large'
  | 'timed_out'
  /** The server itself asked for patience. */
  | 'busy'
  /** No answer, or one that is not the server's own, such as a Wi-Fi login page. */
  | 'unreachable';

export class BackendError extends Error {
  constructor(
    readonly failure: Failure,
    /** Present when the answer was the server's own. */
    readonly body?: ErrorBody,
  ) {
    super(body?.message ?? failure);
  }

  /** Whether sending the same thing again is pointless. A proxy's size limit can be raised; the server's cannot. */
  get isFinal(): boolean {
    return this.failure === 'refused' || (this.failure === 'too_large' && this.body !== undefined);
  }
}

/** Reads an error status. `body` is missing when something in between answered instead of the server. */
export function failureOf(status: number, body?: ErrorBody): Failure {
  if (status === 413) return 'too_large';
  if (status === 408 || status === 504) return 'timed_out';
  if (!body) return 'unreachable';
  if (body.code === 'unauthorized') return 'signed_out';
  return status === 429 || status >= 500 ? 'busy' : 'refused';
}
