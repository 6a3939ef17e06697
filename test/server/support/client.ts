import { expect } from 'vitest';

/** An HTTP client for the API at `baseUrl`. A Buffer is sent as a JPEG, FormData as multipart, any other body as JSON. */
export function createClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isBinary = Buffer.isBuffer(body);
    const isJsonBody = body !== undefined && !isBinary && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJsonBody ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isBinary && { 'content-type': 'image/jpeg' }),
        ...(isJsonBody && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  /** Returns the response body, and fails the test unless the status is 2xx. */
  async function fetchBody(method: string, path: string, body?: unknown, headers = {}) {
    const response = await sendRequest(method, path, body, headers);
    if (response.status >= 300) expect.fail(`${method} ${path}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  /** Returns the status and any error code, such as "200" or "404 not_found". */
  async function fetchStatus(method: string, path: string, body?: unknown, headers = {}) {
    const response = await sendRequest(method, path, body, headers);
    return response.status < 300
      ? `${response.status}`
      : `${response.status} ${response.body.code}`;
  }

  /** Sends `operations` in one POST /sync, and returns the status of each. */
  async function pushOperations(...operations: object[]) {
    const { results } = await fetchBody('POST', '/sync', { operations });
    return results.map(({ status }) => status);
  }

  /** Reads every page after `since`. Returns the changes by collection, with the last page's cursor, mark and travel. */
  async function pullChanges(since = '') {
    const changes = {};
    let page = { cursor: since, hasMore: true };
    while (page.hasMore) {
      page = await fetchBody('GET', `/sync?since=${page.cursor}`);
      for (const name in page.changes) (changes[name] ??= []).push(...page.changes[name]);
    }
    return { ...changes, cursor: page.cursor, mark: page.mark, travel: page.travel };
  }

  return {
    sendRequest,
    fetchStatus,
    pushOperations,
    pullChanges,
    get: (path: string) => fetchBody('GET', path),
    post: (path: string, body?: unknown, headers = {}) => fetchBody('POST', path, body, headers),
    patch: (path: string, body: unknown) => fetchBody('PATCH', path, body),
    put: (path: string, body: Buffer) => fetchBody('PUT', path, body),
  };
}
