// Sample data is written through the server's routes, so that it passes the server's validation.
import type { FastifyInstance, InjectOptions } from 'fastify';
import { COLLECTIONS, type Collection, type PullPage, type Records } from '../../src/domain/feed';
import { isRemoval } from '../../src/domain/fields';
import { LIMITS } from '../../src/domain/limits';
import type { OperationKind, PushAnswer, SentRecords } from '../../src/domain/operations';
import { createStableId } from './random';

export type Operation = {
  [K in OperationKind]: { id: string; kind: K; record: SentRecords[K] };
}[OperationKind];

/** The id derives from `kind` and `key`, so the server applies a repeated operation only once. */
export function createOperation<K extends OperationKind>(
  kind: K,
  key: string,
  record: SentRecords[K],
): Operation {
  return { id: createStableId('operation', kind, key), kind, record } as Operation;
}

/** All records that a full pull returns for one user. */
export type Snapshot = { [C in Collection]: Records[C][] };

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

export class ApiClient {
  constructor(
    private readonly app: FastifyInstance,
    private readonly token?: string,
  ) {}

  withToken(token: string): ApiClient {
    return new ApiClient(this.app, token);
  }

  postJson<T>(url: string, payload: object = {}): Promise<T> {
    return this.sendRequest({ method: 'POST', url, payload });
  }

  uploadPhoto(id: string, jpeg: Buffer): Promise<void> {
    const headers = { 'content-type': 'image/jpeg' };
    return this.sendRequest({ method: 'PUT', url: `/photos/${id}`, payload: jpeg, headers });
  }

  /** Pushes `operations` in batches. Returns an error message for each one that was rejected. */
  async pushOperations(operations: readonly Operation[]): Promise<string[]> {
    const errorMessages: string[] = [];
    for (let offset = 0; offset < operations.length; offset += LIMITS.pushRecords) {
      const batch = operations.slice(offset, offset + LIMITS.pushRecords);
      const { results } = await this.postJson<PushAnswer>('/sync', { operations: batch });
      for (const [index, { error }] of results.entries())
        if (error) errorMessages.push(`${batch[index]?.kind}: ${error.message}`);
    }
    return errorMessages;
  }

  async pullSnapshot(): Promise<Snapshot> {
    let page = await this.sendRequest<PullPage>({ url: '/sync' });
    const pages = [page];
    while (page.hasMore) {
      page = await this.sendRequest<PullPage>({ url: '/sync', query: { since: page.cursor } });
      pages.push(page);
    }

    const listRecords = (name: Collection): object[] =>
      pages
        .flatMap(({ changes }): object[] => changes[name])
        .filter((change) => !isRemoval(change));
    return Object.fromEntries(COLLECTIONS.map((name) => [name, listRecords(name)])) as Snapshot;
  }

  private async sendRequest<T>(request: InjectOptions): Promise<T> {
    const authHeaders = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const { statusCode, body } = await this.app.inject({
      ...request,
      headers: { ...request.headers, ...authHeaders },
    });
    if (statusCode >= 400)
      throw new ApiError(statusCode, `${request.url} returned status ${statusCode}: ${body}`);
    return JSON.parse(body || 'null') as T;
  }
}
