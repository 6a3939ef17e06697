// Uses node:http, because `fetch` normalizes or rejects the URLs and headers that these tests send.
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import Papa from 'papaparse';

/** `path`, `query` and `header` are named after OpenAPI's parameter locations. */
export interface RequestParts {
  token?: string;
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  header?: Record<string, unknown>;
  /** A Buffer is sent as it is, any other value as JSON. */
  body?: unknown;
  /** Multipart fields. A `file` of rows is sent as CSV. */
  form?: Record<string, unknown>;
}

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  payload?: Buffer;
  /** Uses a connection of its own. One with an unfinished body must not return to the pool. */
  agent?: false;
}

export const BOUNDARY = 'test-boundary';

const formatValue = (value: unknown) =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');

/** Keeps "%" as it is, so that a value can be an invalid escape sequence. */
const encodeUrlValue = (value: unknown) =>
  encodeURIComponent(formatValue(value).toWellFormed()).replaceAll('%25', '%');

/** Returns the UTF-8 bytes of `value` without control characters, which node:http refuses to send. */
const encodeHeaderValue = (value: unknown) =>
  Buffer.from(formatValue(value).replace(/\p{Cc}/gu, '')).toString('latin1');

const listEntries = (values = {}) =>
  Object.entries(values).filter(([, value]) => value !== undefined);

function encodeFormPart([name, value]: [string, unknown]) {
  const isTable = Array.isArray(value) && [...value].every(Array.isArray);
  const content = isTable
    ? Papa.unparse(value.map((row) => row.map(formatValue)))
    : formatValue(value);
  const fileName = name === 'file' ? '; filename="list.csv"' : '';
  return `--${BOUNDARY}\r\ncontent-disposition: form-data; name="${name}"${fileName}\r\n\r\n${content}\r\n`;
}

function encodePayload({ body, form }: RequestParts): [contentType?: string, payload?: Buffer] {
  if (form) {
    const content = `${listEntries(form).map(encodeFormPart).join('')}--${BOUNDARY}--\r\n`;
    return [`multipart/form-data; boundary=${BOUNDARY}`, Buffer.from(content)];
  }
  if (Buffer.isBuffer(body)) return ['image/jpeg', body];
  return body === undefined ? [] : ['application/json', Buffer.from(JSON.stringify(body))];
}

/** An array in `parts.query` repeats its parameter. */
export function encodeRequest(routeName: string, parts: RequestParts): RawRequest {
  const [method, template] = routeName.split(' ');
  const path = template.replace(/\{(\w+)\}/g, (_, name) => encodeUrlValue(parts.path?.[name]));
  const query = listEntries(parts.query)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`))
    .join('&');
  const [contentType, payload] = encodePayload(parts);
  const headers = listEntries({
    authorization: `Bearer ${parts.token}`,
    'content-type': contentType,
    ...parts.header,
  }).map(([name, value]) => [name, encodeHeaderValue(value)]);
  return { method, path: `${path}?${query}`, headers: Object.fromEntries(headers), payload };
}

export async function sendRawRequest(serverUrl: string, { payload, ...options }: RawRequest) {
  const [response] = await once(createHttpRequest(serverUrl, options).end(payload), 'response');
  return { status: response.statusCode, body: await text(response) };
}
